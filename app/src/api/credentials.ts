import { createStore } from './store';

export interface Credentials {
  token: string;
  userId: string;
}

/** Who calls are sent as. The client empties it when the server no longer knows the token. */
export const credentials = createStore<Credentials | null>(null);
