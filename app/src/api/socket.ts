import { JOIN_ROOM, LEAVE_ROOM, type Room, type SocketEvent } from '@squash/core/api/socket';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { credentials } from './credentials';
import { isOnline } from './online';
import { refreshQueries, refreshQueriesWhere } from './queryClient';
import { serverAddress } from './serverAddress';
import { createStore, useStore } from './store';

const POLL_INTERVAL_MS = 30_000;

interface RoomUser {
  rooms: Room[];
  catchUp: () => void;
}

const connected = createStore(false);
const roomUsers = new Set<RoomUser>();
let opening: Promise<Socket> | undefined;

function join(socket: Socket, { rooms, catchUp }: RoomUser): void {
  const joins = rooms.map((room) => socket.emitWithAck(JOIN_ROOM, room));
  // A join fails only when the line drops, and the next connection joins again.
  Promise.all(joins).then(catchUp, () => undefined);
}

async function openSocket(): Promise<Socket> {
  const { io } = await import('socket.io-client');
  const socket = io(serverAddress, {
    transports: ['websocket'],
    auth: (send) => send({ token: credentials.get()?.token }),
    reconnectionDelayMax: POLL_INTERVAL_MS,
  });
  socket.on('connect', () => {
    roomUsers.forEach((user) => join(socket, user));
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

function stayInRooms(user: RoomUser): () => void {
  roomUsers.add(user);
  withSocket((socket) => socket.connected && join(socket, user));
  return () => {
    roomUsers.delete(user);
    withSocket((socket) => {
      const inUse = new Set([...roomUsers].flatMap(({ rooms }) => rooms));
      for (const room of user.rooms) {
        if (socket.connected && !inUse.has(room)) socket.emit(LEAVE_ROOM, room);
      }
    });
  };
}

/**
 * Stays in the rooms while the component is mounted, across reconnections. What was sent before a
 * join is not sent again, so `catchUp` runs each time that the server has let the socket in.
 */
export function useRooms(rooms: readonly Room[], catchUp: () => void): void {
  const names = JSON.stringify([...new Set(rooms)].sort());
  const onJoined = useEffectEvent(catchUp);
  useEffect(() => {
    const wanted = JSON.parse(names) as Room[];
    if (wanted.length > 0) return stayInRooms({ rooms: wanted, catchUp: () => onJoined() });
  }, [names]);
}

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

/** A query's `refetchInterval`: 30 s while the socket is down, and none while it is up. */
export const usePollInterval = (): number | false =>
  useStore(connected) ? false : POLL_INTERVAL_MS;
