import AsyncStorage from '@react-native-async-storage/async-storage';
import { tiesApi } from '@squash/core/leagues/api';
import { MAX_REPLACED_RESULTS } from '@squash/core/leagues/tie';
import { finalResult } from '@squash/core/matches/result';
import { useEffect } from 'react';
import { z } from 'zod';
import { ApiError } from '../api/ApiError';
import { callApi } from '../api/client';
import { credentials } from '../api/credentials';
import { isOnline, onOnlineChange } from '../api/online';
import { refreshQueries } from '../api/queryClient';
import { createStore, useStore } from '../api/store';
import { storeUnsentWork } from '../api/storedReplies';
import { showTie } from './leagues';

const KEY_PREFIX = 'leagues.result.';
const RETRY_MS = 15_000;

const bothPlayers = z.object({ A: z.string(), B: z.string() });

/** The stored format. A change to it needs a new version, and must go on reading this one. */
const unsentResult = z.object({
  version: z.literal(1),
  /** The only account that may send it, or see it. */
  ownerId: z.string(),
  tieId: z.string(),
  rubberId: z.string(),
  players: bothPlayers,
  names: bothPlayers,
  result: finalResult,
  replaces: z.array(finalResult),
  /** Why the server turned it down. It is not sent again until it is saved again. */
  refusal: z.string().nullable(),
});
export type UnsentResult = z.output<typeof unsentResult>;

const outbox = createStore<readonly UnsentResult[]>([]);
const inFlight = createStore<UnsentResult | null>(null);

const keyOf = ({ ownerId, rubberId }: Pick<UnsentResult, 'ownerId' | 'rubberId'>): string =>
  `${KEY_PREFIX}${ownerId}.${rubberId}`;

const without = (entry: UnsentResult): UnsentResult[] =>
  outbox.get().filter((other) => keyOf(other) !== keyOf(entry));

/** A record that this release cannot read stays on the phone untouched. */
function readable(text: string | null): UnsentResult[] {
  try {
    return [unsentResult.parse(JSON.parse(text ?? ''))];
  } catch {
    return [];
  }
}

let lastTask: Promise<unknown> = Promise.resolve();

/** Storage is changed one step at a time, so that a reply cannot erase a newer version of a result. */
function inTurn(task: () => Promise<void>): Promise<void> {
  const turn = lastTask.then(task, task);
  lastTask = turn;
  return turn;
}

async function load(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  outbox.set((await AsyncStorage.multiGet(keys)).flatMap(([, text]) => readable(text)));
}

async function store(entry: UnsentResult): Promise<void> {
  await storeUnsentWork(keyOf(entry), JSON.stringify(entry));
  outbox.set([...without(entry), entry]);
}

async function drop(entry: UnsentResult): Promise<void> {
  await AsyncStorage.removeItem(keyOf(entry));
  outbox.set(without(entry));
}

/** False when it has to wait for a signal, the server or a new sign-in. */
async function send(entry: UnsentResult, token: string): Promise<boolean> {
  const { rubberId: id, result, players, replaces } = entry;
  let refusal: string | null = null;
  try {
    const tie = await callApi(
      tiesApi.enterResult,
      { params: { id }, body: { result, players, replaces } },
      { token },
    );
    if (credentials.get()?.userId === entry.ownerId) showTie(tie);
  } catch (error) {
    if (!(error instanceof ApiError) || error.retryable || error.status === 401) return false;
    refusal = error.message;
  }
  await inTurn(async () => {
    if (outbox.get().includes(entry)) await (refusal ? store({ ...entry, refusal }) : drop(entry));
  });
  void refreshQueries();
  return true;
}

async function sendNext(): Promise<void> {
  const session = credentials.get();
  const entry = outbox
    .get()
    .find(({ ownerId, refusal }) => ownerId === session?.userId && !refusal);
  if (!session || !entry || inFlight.get() || !isOnline()) return;
  inFlight.set(entry);
  const answered = await send(entry, session.token).finally(() => inFlight.set(null));
  if (answered) await sendNext();
}

const sendWaiting = (): void => void sendNext().catch(console.warn);

/** Resolves once the result is stored on the phone. Sending follows when it can. */
export async function keepResult(typed: Omit<UnsentResult, 'version' | 'refusal'>): Promise<void> {
  await inTurn(() => {
    // The earlier version may have reached the server although no reply came.
    const earlier = outbox.get().find((entry) => keyOf(entry) === keyOf(typed));
    const known = [...(earlier ? [...earlier.replaces, earlier.result] : []), ...typed.replaces];
    return store({
      ...typed,
      version: 1,
      refusal: null,
      replaces: known.slice(-MAX_REPLACED_RESULTS),
    });
  });
  sendWaiting();
}

export const discardResult = (entry: UnsentResult): Promise<void> => inTurn(() => drop(entry));

export function useUnsentResults(): UnsentResult[] {
  const userId = useStore(credentials)?.userId;
  return useStore(outbox).filter(({ ownerId }) => ownerId === userId);
}

export const useIsSending = (entry: UnsentResult): boolean => useStore(inFlight) === entry;

/** Used once at the root, so that results are sent whichever screen is open. */
export function useResultUploads(): void {
  useEffect(() => {
    inTurn(load).then(sendWaiting, console.warn);
    const retries = setInterval(sendWaiting, RETRY_MS);
    const stops = [
      onOnlineChange(sendWaiting),
      credentials.subscribe(sendWaiting),
      () => clearInterval(retries),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
