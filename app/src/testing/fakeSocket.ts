import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

const fromServer = new EventEmitter();

/** An in-process stand-in for the Socket.IO client. It starts disconnected. */
export const fakeSocket = {
  connected: false,
  io: new EventEmitter(),
  /** What the app sent. */
  emit: jest.fn(),
  emitWithAck: async (...sent) => fakeSocket.emit(...sent),
  on: (name, listener) => fromServer.on(name, listener),
  off: (name, listener) => fromServer.off(name, listener),
  connect: () => fakeSocket,
  disconnect: () => fakeSocket,
};

export const serverEmits = (event, payload?) =>
  act(async () => void fromServer.emit(event.name, payload));

export function setSocketConnected(connected) {
  fakeSocket.connected = connected;
  return serverEmits({ name: connected ? 'connect' : 'disconnect' });
}
