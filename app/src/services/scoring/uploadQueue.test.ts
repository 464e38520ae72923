import { DEFAULT_FORMAT } from '@squash/core/scoring/format';
import { ApiError } from '../../api/ApiError';
import { clearDelivered, uploadAutomatically } from './automaticUploads';
import { finalised, newMatch, withMark } from './marking';
import { MatchStore } from './matchStore';
import { memoryStorage } from './memoryStorage';
import { UploadQueue } from './uploadQueue';
import { uploadState } from './uploadState';
import type { Transport } from './uploadSteps';

type Answer = (id: string, step: string) => Promise<void> | void;

const players = { A: { name: 'Rao', userId: null }, B: { name: 'Nair', userId: null } };
const setUp = {
  players,
  format: DEFAULT_FORMAT,
  firstServer: 'A',
  label: null,
  fixture: null,
} as const;

function phone(answer: Answer = () => undefined) {
  const store = new MatchStore(memoryStorage());
  const queue = new UploadQueue(store);
  const requests: string[] = [];
  const send = (async ({ path }, { params }: { params: { id: string } }) => {
    const step = path.split('/')[3] ?? 'setUp';
    requests.push(`${params.id} ${step}`);
    await answer(params.id, step);
    return { status: step === 'finalise' ? 'confirmed' : 'live', ratingChange: null };
  }) as Transport;
  queue.connect({ userId: 'me', send });
  uploadAutomatically(store, queue);
  const finish = (id: string, ownerId: string | null = 'me') => {
    const match = newMatch(id, setUp, ownerId, store.all().length);
    store.add(finalised(withMark(match, { outcome: 'retireA' }, 0), 0));
  };
  const shown = (id: string) =>
    uploadState(store.get(id)!, {
      userId: 'me',
      online: true,
      activity: queue.activityOf(id),
      unsaved: false,
    });
  return { store, queue, send, requests, finish, shown };
}

const refusal = (status: number, message = 'No') => Promise.reject(new ApiError(status, message));
const seconds = (count: number) => jest.advanceTimersByTimeAsync(count * 1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('uploads by itself, oldest first, in three requests a match', async () => {
  const { finish, requests, shown } = phone();
  finish('one');
  finish('two');
  expect(shown('one').kind).toBe('uploading');
  await seconds(600);
  expect(requests.join()).toBe(
    'one setUp,one events,one finalise,two setUp,two events,two finalise',
  );
  expect(shown('two').kind).toBe('confirmed');
});

it('backs off while the server fails, and claims nothing meanwhile', async () => {
  let failing = true;
  const { finish, requests, shown } = phone(() => (failing ? refusal(500) : undefined));
  finish('one');
  await seconds(60);
  expect(requests).toHaveLength(6);
  expect(shown('one').kind).toBe('saved');
  failing = false;
  await seconds(60);
  expect(shown('one').kind).toBe('confirmed');
});

it('goes past a match that hangs, is refused or is disputed', async () => {
  const { finish, shown } = phone((id, step) => {
    if (id === 'hangs') return new Promise(() => undefined);
    if (id === 'refused') return refusal(422, 'That player has left');
    return id === 'disputed' && step === 'events' ? refusal(409, 'Finalised elsewhere') : undefined;
  });
  const ids = ['hangs', 'refused', 'disputed', 'fine'];
  ids.forEach((id) => finish(id));
  await seconds(3);
  expect(ids.map(shown)).toEqual([
    { kind: 'uploading', detail: null },
    { kind: 'refused', detail: 'That player has left' },
    { kind: 'disputed', detail: 'Finalised elsewhere' },
    { kind: 'confirmed', detail: null },
  ]);
});

it('takes no other 200 as proof that the server has the match', async () => {
  const { store, queue, finish, shown } = phone();
  queue.connect({ userId: 'me', send: async () => '<html>Sign in to the Wi-Fi</html>' });
  finish('one');
  await seconds(5);
  expect(shown('one').kind).toBe('saved');
  expect(store.get('one')?.receipt.revision).toBe(0);
});

it('starts again when the server has lost the match', async () => {
  const lost = jest.fn().mockImplementationOnce(() => refusal(404));
  const { finish, requests } = phone((_, step) => (step === 'finalise' ? lost() : undefined));
  finish('one');
  await seconds(5);
  expect(requests.slice(3)).toEqual(['one setUp', 'one events', 'one finalise']);
});

it('keeps a match through an expired session, and never sends it as another account', async () => {
  const expired = jest.fn().mockImplementationOnce(() => refusal(401));
  const { store, queue, send, finish, requests, shown } = phone(expired);
  finish('mine');
  finish('unclaimed', null);
  await seconds(1);
  queue.connect({ userId: 'someone else', send });
  await clearDelivered(store, 'someone else');
  await seconds(600);
  expect(requests).toEqual(['mine setUp']);

  queue.connect({ userId: 'me', send });
  await seconds(1);
  expect([shown('mine').kind, shown('unclaimed').kind]).toEqual(['confirmed', 'saved']);
  await clearDelivered(store, null);
  expect(store.all().map(({ id }) => id)).toEqual(['unclaimed']);
});
