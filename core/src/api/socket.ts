/** A Socket.IO event that the server sends, with the type of its payload. */
export interface SocketEvent<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export const socketEvent = <Payload>(name: string): SocketEvent<Payload> => ({ name });

/** `kind:id`. The area that owns the kind decides who may join. */
export type Room = `${string}:${string}`;

/** Clients send these with a room. A join is acknowledged with whether it was allowed. */
export const JOIN_ROOM = 'room:join';
export const LEAVE_ROOM = 'room:leave';
