import { randomUUID } from 'node:crypto';
import { accountsApi, STAND_IN_CODE } from '@squash/core/accounts/api';
import type { ProfileChanges } from '@squash/core/accounts/profile';
import {
  endpointUrl,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
} from '@squash/core/api/endpoint';

export const STAFF_EMAIL = 'staff@test.example';

export interface TestRequest {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  body: string | FormData | undefined;
}
export type Transport = (request: TestRequest) => Promise<{ status: number; text: string }>;

type Input<E extends Endpoint> = Partial<EndpointInput<E>> & {
  file?: { name: string; content: string | Uint8Array };
  fields?: Record<string, string>;
};

/** Calls the API as one person, or as a stranger. */
export interface ApiCaller {
  /** The reply. A refusal throws. */
  call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<EndpointReply<E>>;
  /** The status and body, whatever they are. */
  attempt<E extends Endpoint>(
    endpoint: E,
    input?: Input<E>,
  ): Promise<{ status: number; body: EndpointReply<E> & { message?: string } }>;
}

export interface TestUser extends ApiCaller {
  id: string;
  name: string;
  email: string;
  token: string;
}

export interface TestApi extends ApiCaller {
  /** A new account with a complete profile, in Pune unless told otherwise. */
  newPlayer(name: string, profile?: ProfileChanges): Promise<TestUser>;
  signIn(email: string): Promise<TestUser>;
  staff(): Promise<TestUser>;
  /** Moves the server's clock and runs the jobs that fall due. */
  setClock(now: string | Date): Promise<void>;
}

function multipart({ file, fields }: Input<Endpoint>): FormData | undefined {
  if (!file) return undefined;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, value);
  form.append('file', new Blob([file.content as BlobPart]), file.name);
  return form;
}

export function callerFor(transport: Transport, token?: string): ApiCaller {
  const attempt: ApiCaller['attempt'] = async (endpoint, given = {}) => {
    const input = given as Input<Endpoint>;
    const json = endpoint.body && JSON.stringify(input.body ?? {});
    const { status, text } = await transport({
      method: endpoint.method,
      url: endpointUrl(endpoint, input),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: multipart(input) ?? json,
    });
    return { status, body: /^[[{]|^null$/.test(text) ? JSON.parse(text) : text };
  };
  return {
    attempt,
    async call(endpoint, input) {
      const { status, body } = await attempt(endpoint, input);
      if (status < 400) return body;
      throw new Error(`${endpoint.method} ${endpoint.path} gave ${status}: ${body.message}`);
    },
  };
}

export function testApi(transport: Transport): TestApi {
  const stranger = callerFor(transport);

  async function signIn(email: string, profile?: ProfileChanges): Promise<TestUser> {
    const { token, user } = await stranger.call(accountsApi.verify, {
      body: { email, code: STAND_IN_CODE },
    });
    const caller = callerFor(transport, token);
    const { name } = profile ? await caller.call(accountsApi.editProfile, { body: profile }) : user;
    return { ...caller, id: user.id, name, email, token };
  }

  const staff = (): Promise<TestUser> =>
    signIn(STAFF_EMAIL, { name: 'Test Staff', city: 'Pune', hidden: true });

  return {
    ...stranger,
    signIn,
    staff,
    newPlayer: (name, profile) =>
      signIn(`${randomUUID()}@test.example`, { name, city: 'Pune', ...profile }),
    async setClock(now) {
      const { status, text } = await transport({
        method: 'POST',
        url: '/dev/clock',
        headers: {
          authorization: `Bearer ${(await staff()).token}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ now }),
      });
      if (status !== 200 || JSON.parse(text).failedJobs.length > 0) throw new Error(text);
    },
  };
}

export const overHttp =
  (origin: string): Transport =>
  async ({ url, ...request }) => {
    const response = await fetch(origin + url, request);
    return { status: response.status, text: await response.text() };
  };
