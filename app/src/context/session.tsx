import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountsApi } from '@squash/core/accounts/api';
import type { OwnProfile } from '@squash/core/accounts/profile';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { callApi } from '../api/client';
import { credentials } from '../api/credentials';
import { queryKeyOf, useApiQuery } from '../api/hooks';
import { forgetPersonalReplies, queryClient } from '../api/queryClient';
import { useStore } from '../api/store';

export const SESSION_KEY = 'session.v1';

export interface SignedIn {
  token: string;
  user: OwnProfile;
}

export type Session = SignedIn | { token: null; user: null };

const SIGNED_OUT: Session = { token: null, user: null };
const SessionContext = createContext<Session>(SIGNED_OUT);

export function startSession({ token, user }: SignedIn): void {
  queryClient.setQueryData(queryKeyOf(accountsApi.me, {}, user.id), user, { updatedAt: 0 });
  credentials.set({ token, userId: user.id });
}

/** Signs out at once, with or without a network, and asks the server to revoke the token. */
export function signOut(): void {
  const token = credentials.get()?.token;
  credentials.set(null);
  if (token) callApi(accountsApi.signOut, {}, { token }).catch(() => undefined);
}

async function restoreSession(): Promise<void> {
  const stored = await AsyncStorage.getItem(SESSION_KEY);
  if (stored) startSession(JSON.parse(stored) as SignedIn);
}

/** Keeps the session in async storage, so that the app opens signed in with no network. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [restored, setRestored] = useState(false);
  const token = useStore(credentials)?.token;
  const { data: user } = useApiQuery(accountsApi.me, {});
  const session = useMemo(() => (token && user ? { token, user } : SIGNED_OUT), [token, user]);

  useEffect(() => {
    void restoreSession().finally(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (session.user) void AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }, [session]);

  const userId = session.user?.id;
  useEffect(() => {
    if (!userId) return undefined;
    return credentials.subscribe(() => {
      if (credentials.get()?.userId === userId) return;
      void AsyncStorage.removeItem(SESSION_KEY);
      void forgetPersonalReplies(userId);
    });
  }, [userId]);

  return restored ? <SessionContext value={session}>{children}</SessionContext> : null;
}

export const useSession = (): Session => useContext(SessionContext);

/** The signed-in person, in a screen or section whose access is `user` or `staff`. */
export function useUser(): OwnProfile {
  const { user } = useSession();
  if (!user) throw new Error('This part needs a session: give its route `user` access.');
  return user;
}
