// For tests and the benchmark: Google's OAuth and resumable upload protocols, on loopback.
import { createHash, randomUUID, type Hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { videosApi } from '@squash/core/videos/api';
import type { ApiCaller } from '../../testing/apiClient';
import { UPLOAD_SCOPE } from './client';
import type { UploadedVideo } from './resumableUpload';

const CLIENT = { id: 'mock-client', secret: 'mock-secret' };
const CHUNK_UNIT = 256 * 1024;

interface Reply {
  status: number;
  body?: object;
  headers?: Record<string, string>;
}

export interface MockUpload {
  video: UploadedVideo;
  size: number;
  held: number;
  hash: Hash;
}

export const apiError = (status: number, reason: string): Reply => ({
  status,
  body: { error: { code: status, message: reason, errors: [{ reason, message: reason }] } },
  headers: { 'retry-after': '0' },
});
const oauthError = (error: string): Reply => ({ status: 400, body: { error } });

export class MockYoutube {
  origin = '';
  readonly uploads = new Map<string, MockUpload>();
  readonly refreshTokens = new Set<string>();
  /** What the person does on the consent page. */
  consent: 'allow' | 'deny' | 'untick' = 'allow';
  /** Whether uploads are forced private, as for a project that YouTube has not audited. */
  unaudited = false;
  refuseOpening: Reply | undefined;
  /** Runs once a PUT is stored, and may replace its reply. */
  afterPut: ((upload: MockUpload) => Reply | undefined | Promise<Reply | undefined>) | undefined;

  private readonly codes = new Map<string, URLSearchParams>();
  private readonly server = createServer((request, response) => this.serve(request, response));

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  reset(): void {
    this.uploads.clear();
    this.refreshTokens.clear();
    this.consent = 'allow';
    this.unaudited = false;
    this.refuseOpening = this.afterPut = undefined;
  }

  get settings(): Record<string, string> {
    return {
      YOUTUBE_CLIENT_ID: CLIENT.id,
      YOUTUBE_CLIENT_SECRET: CLIENT.secret,
      YOUTUBE_TOKEN_KEY: 'ab'.repeat(32),
      YOUTUBE_CONSENT_URL: `${this.origin}/consent`,
      YOUTUBE_TOKEN_URL: `${this.origin}/token`,
      YOUTUBE_REVOKE_URL: `${this.origin}/revoke`,
      YOUTUBE_UPLOAD_URL: `${this.origin}/upload`,
    };
  }

  get published(): MockUpload[] {
    return [...this.uploads.values()].filter(({ held, size }) => held === size);
  }

  /** Visits the consent page as this user, and gives Google's answer. */
  async answerFor(user: ApiCaller): Promise<{ code: string; state: string }> {
    const { url } = await user.call(videosApi.askConsent, { body: { returnTo: 'browser' } });
    const { headers } = await fetch(url, { redirect: 'manual' });
    const { searchParams } = new URL(headers.get('location') ?? '');
    return { code: searchParams.get('code') ?? '', state: searchParams.get('state') ?? '' };
  }

  async connect(user: ApiCaller): Promise<void> {
    await user.call(videosApi.connect, { body: await this.answerFor(user) });
  }

  private serve(request: IncomingMessage, response: ServerResponse): void {
    this.answer(request).then(
      ({ status, body, headers }) =>
        response
          .writeHead(status, { ...(body && { 'content-type': 'application/json' }), ...headers })
          .end(body && JSON.stringify(body)),
      () => response.destroy(),
    );
  }

  private async answer(request: IncomingMessage): Promise<Reply> {
    const { pathname, searchParams: query } = new URL(request.url ?? '', this.origin);
    if (pathname === '/consent') return this.askConsent(query);
    if (pathname === '/token') return this.grant(new URLSearchParams(await text(request)));
    if (pathname === '/revoke') {
      const known = this.refreshTokens.delete(query.get('token') ?? '');
      return known ? { status: 200 } : oauthError('invalid_token');
    }
    const grantedBy = request.headers.authorization?.replace('Bearer access-', '');
    if (!this.refreshTokens.has(grantedBy ?? '')) return apiError(401, 'authError');
    if (request.method === 'POST') return this.open(request, query);
    const upload = this.uploads.get(query.get('upload_id') ?? '');
    return upload ? this.put(request, upload) : apiError(404, 'notFound');
  }

  private askConsent(query: URLSearchParams): Reply {
    const code = randomUUID();
    this.codes.set(code, query);
    const answer = new URLSearchParams({ state: query.get('state') ?? '' });
    if (this.consent === 'deny') answer.set('error', 'access_denied');
    else answer.set('code', code);
    return { status: 302, headers: { location: `${query.get('redirect_uri')}?${answer}` } };
  }

  private grant(form: URLSearchParams): Reply {
    if (form.get('client_id') !== CLIENT.id || form.get('client_secret') !== CLIENT.secret) {
      return oauthError('invalid_client');
    }
    const tokens = (refreshToken: string, more?: object): Reply => ({
      status: 200,
      body: { access_token: `access-${refreshToken}`, expires_in: 3599, ...more },
    });
    if (form.get('grant_type') === 'refresh_token') {
      const token = form.get('refresh_token') ?? '';
      return this.refreshTokens.has(token) ? tokens(token) : oauthError('invalid_grant');
    }
    const asked = this.codes.get(form.get('code') ?? '');
    this.codes.delete(form.get('code') ?? '');
    const proof = createHash('sha256').update(form.get('code_verifier') ?? '');
    if (
      asked?.get('code_challenge') !== proof.digest('base64url') ||
      asked.get('redirect_uri') !== form.get('redirect_uri')
    ) {
      return oauthError('invalid_grant');
    }
    const token = `refresh-${randomUUID()}`;
    this.refreshTokens.add(token);
    return tokens(token, {
      refresh_token: asked.get('access_type') === 'offline' ? token : undefined,
      scope: this.consent === 'allow' && asked.get('scope') === UPLOAD_SCOPE ? UPLOAD_SCOPE : '',
    });
  }

  private async open(request: IncomingMessage, query: URLSearchParams): Promise<Reply> {
    const video = (await json(request)) as UploadedVideo;
    if (this.refuseOpening) return this.refuseOpening;
    const parts = query.get('part')?.split(',') ?? [];
    if (query.get('uploadType') !== 'resumable') return apiError(400, 'mediaBodyRequired');
    if (Object.keys(video).some((part) => !parts.includes(part))) {
      return apiError(400, 'unexpectedPart');
    }
    const id = randomUUID().slice(0, 11);
    this.uploads.set(id, {
      video: { ...video, id, ...(this.unaudited && { status: { privacyStatus: 'private' } }) },
      size: Number(request.headers['x-upload-content-length']),
      held: 0,
      hash: createHash('sha256'),
    });
    return { status: 200, headers: { location: `${this.origin}/upload?upload_id=${id}` } };
  }

  private async put(request: IncomingMessage, upload: MockUpload): Promise<Reply> {
    const length = Number(request.headers['content-length']);
    const end = upload.held + length;
    const expected = `bytes ${length > 0 ? `${upload.held}-${end - 1}` : '*'}/${upload.size}`;
    const aligned = end === upload.size || length % CHUNK_UNIT === 0;
    if (request.headers['content-range'] !== expected || !aligned) {
      return apiError(400, 'badContentRange');
    }
    for await (const chunk of request) {
      upload.hash.update(chunk as Buffer);
      upload.held += (chunk as Buffer).length;
    }
    const replaced = await this.afterPut?.(upload);
    if (replaced) return replaced;
    if (upload.held === upload.size) return { status: 201, body: upload.video };
    return { status: 308, headers: upload.held > 0 ? { range: `bytes=0-${upload.held - 1}` } : {} };
  }
}
