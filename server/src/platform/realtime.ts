import type { Socket } from 'socket.io';
import { JOIN_ROOM, LEAVE_ROOM, type Room, type SocketEvent } from '@squash/core/api/socket';
import type { Area, Identify, RoomGuard } from './area';
import type { Caller, Context } from './context';

const MAX_ROOMS_PER_SOCKET = 200;

/** Every socket of one account is in this room. */
export const userRoom = (userId: string): Room => `user:${userId}`;
export const sessionRoom = (sessionId: string): Room => `session:${sessionId}`;

/** Sends an event once the transaction under way, if any, has committed. */
export function broadcast<Payload>(
  context: Context,
  rooms: Room | Room[],
  event: SocketEvent<Payload>,
  payload: Payload,
): void {
  // To Socket.IO, an empty list of rooms means everyone.
  if (rooms.length === 0) return;
  context.afterCommit(() => context.io.to(rooms).emit(event.name, payload));
}

export function disconnectRoom(context: Context, room: Room): void {
  context.afterCommit(() => context.io.in(room).disconnectSockets(true));
}

export function acceptSockets(context: Context, areas: Area[], identify: Identify): void {
  const guards = new Map<string, RoomGuard>(
    areas.flatMap((area) => Object.entries(area.rooms ?? {})),
  );
  const callers = new WeakMap<Socket, Caller>();

  async function join(socket: Socket, room: unknown): Promise<boolean> {
    if (typeof room !== 'string' || socket.rooms.size >= MAX_ROOMS_PER_SOCKET) return false;
    const [, kind = '', id = ''] = /^([\w-]+):(.{1,100})$/.exec(room) ?? [];
    const allowed = await guards.get(kind)?.(context, callers.get(socket) ?? null, id);
    if (allowed && socket.connected) await socket.join(room);
    return allowed === true;
  }

  context.io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string' || token === '') return next();
    identify(context, token).then(
      (caller) => {
        if (caller) callers.set(socket, caller);
        next(caller ? undefined : new Error('Your session has ended. Sign in again.'));
      },
      // Dropping the transport, unlike a refusal, makes the client try again.
      () => socket.conn.close(),
    );
  });

  context.io.on('connection', (socket) => {
    const caller = callers.get(socket);
    if (caller) void socket.join([userRoom(caller.id), sessionRoom(caller.sessionId)]);
    socket.on(JOIN_ROOM, async (room: unknown, acknowledge: unknown) => {
      const joined = await join(socket, room).catch(() => false);
      if (typeof acknowledge === 'function') acknowledge(joined);
    });
    socket.on(LEAVE_ROOM, (room: unknown) => {
      // The account's own rooms are how a sign-out reaches this socket, so they cannot be left.
      if (typeof room === 'string' && guards.has(room.split(':')[0] ?? '')) void socket.leave(room);
    });
  });
}
