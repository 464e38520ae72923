import { JOIN_ROOM, LEAVE_ROOM, type Room, type SocketEvent } from '@squash/core/api/socket';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { credentials } from './credentials';
import { isOnline } from './online';
import { refreshQueries, refreshQueriesWhere } from './queryClient';
import { serverAddress } from './serverAddress';
import { createStore, useStore } from './store';

const POLL_INTERVAL_MS = 30_000;

const connected = createStore(false);
const roomMembers = new Map<Room, number>();
let opening: Promise<Socket> | undefined;

async function openSocket(): Promise<Socket> {
  const { io } = await import('socket.io-client');
  const socket = io(serverAddress, {
    transports: ['websocket'],
    auth: (send) => send({ token: credentials.get()?.token }),
    reconnectionDelayMax: POLL_INTERVAL_MS,
  });
  socket.on('connect', () => {
    roomMembers.forEach((_, room) => socket.emit(JOIN_ROOM, room, () => undefined));
    // What was polling stops now, and events sent since its last reply are gone.
    void refreshQueriesWhere(({ observers }) =>
      observers.some(({ options }) => options.refetchInterval === POLL_INTERVAL_MS),
    );
    connected.set(true);
  });
  socket.on('disconnect', () => connected.set(false));
  // Events sent while the line was down are gone, so what is on screen is read again.
  socket.io.on('reconnect', () => isOnline() && void refreshQueries());
  credentials.subscribe(() => socket.disconnect().connect());
  return socket;
}

function withSocket(use: (socket: Socket) => void): void {
  opening ??= openSocket();
  // With no network the socket's code may not load. Screens poll, and the next use tries again.
  opening.then(use, () => (opening = undefined));
}

function joinRoom(room: Room): () => void {
  roomMembers.set(room, (roomMembers.get(room) ?? 0) + 1);
  withSocket((socket) => socket.connected && socket.emit(JOIN_ROOM, room, () => undefined));
  return () => {
    const remaining = (roomMembers.get(room) ?? 1) - 1;
    if (remaining > 0) {
      roomMembers.set(room, remaining);
      return;
    }
    roomMembers.delete(room);
    withSocket((socket) => socket.connected && socket.emit(LEAVE_ROOM, room));
  };
}

/** Stays in the rooms while the component is mounted, across reconnections. */
export function useRooms(rooms: readonly Room[]): void {
  const names = JSON.stringify([...new Set(rooms)].sort());
  useEffect(() => {
    const exits = (JSON.parse(names) as Room[]).map(joinRoom);
    return () => exits.forEach((leave) => leave());
  }, [names]);
}

export const useRoom = (room: Room | null): void => useRooms(room ? [room] : []);

export function useSocketEvent<Payload>(
  { name }: SocketEvent<Payload>,
  onEvent: (payload: Payload) => void,
): void {
  const hear = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (payload: Payload): void => hear(payload);
    withSocket((socket) => socket.on(name, listener));
    return () => withSocket((socket) => socket.off(name, listener));
  }, [name]);
}

export const useSocketConnected = (): boolean => useStore(connected);

/** A query's `refetchInterval`: 30 s while the socket is down, and none while it is up. */
export const usePollInterval = (): number | false =>
  useSocketConnected() ? false : POLL_INTERVAL_MS;
