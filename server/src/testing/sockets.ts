import { io, type Socket } from 'socket.io-client';
import { JOIN_ROOM, type Room } from '@squash/core/api/socket';

/** A connected socket with the app's transport, signed in if a user is given. */
export async function connectSocket(origin: string, user?: { token: string }): Promise<Socket> {
  const socket = io(origin, {
    auth: { token: user?.token },
    transports: ['websocket'],
    forceNew: true,
  });
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  ).catch((error: unknown) => {
    socket.close();
    throw error;
  });
  return socket;
}

/** Joins a room, and again after each reconnection, as the app does. */
export async function stayInRoom(socket: Socket, room: Room): Promise<void> {
  socket.on('connect', () => socket.emit(JOIN_ROOM, room));
  if (!(await socket.emitWithAck(JOIN_ROOM, room))) throw new Error(`${room} refused the socket`);
}
