import {
  endpointUrl,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
} from '@squash/core/api/endpoint';
import axios, { type AxiosError } from 'axios';
import { ApiError } from './ApiError';
import { credentials } from './credentials';
import { filePart, type LocalFile } from './filePart';
import { serverAddress } from './serverAddress';

const CALL_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export type CallInput<E extends Endpoint> = EndpointInput<E> &
  (E extends { upload: true } ? { file: LocalFile } : unknown);

export interface CallOptions {
  /** Send as this session, whoever is signed in by then. */
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The share of an upload that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export const http = axios.create({ baseURL: serverAddress });

function explain({ response, code }: AxiosError<{ message?: string } | null>): ApiError {
  if (response) {
    return new ApiError(
      response.status,
      response.data?.message ?? 'The server had a problem. Try again.',
    );
  }
  const timedOut = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
  return new ApiError(
    null,
    timedOut
      ? 'The server is taking too long. Try again.'
      : 'Cannot reach the server. Check your connection and try again.',
  );
}

http.interceptors.response.use(undefined, (error: AxiosError<{ message?: string } | null>) => {
  const sentAsCurrent =
    error.config?.headers.Authorization === `Bearer ${credentials.get()?.token}`;
  if (error.response?.status === 401 && sentAsCurrent) credentials.set(null);
  throw explain(error);
});

async function formWith(file: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await filePart(file));
  return form;
}

/** Calls a route of the server. Rejects with an `ApiError`. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  options: CallOptions = {},
): Promise<EndpointReply<E>> {
  const { body, file, ...address } = input as { body?: unknown; file?: LocalFile; query?: unknown };
  const token = options.token ?? credentials.get()?.token;
  const { onProgress } = options;
  const response = await http.request<EndpointReply<E>>({
    method: endpoint.method,
    url: endpointUrl(endpoint, address),
    data: file ? await formWith(file) : (body ?? (endpoint.method === 'GET' ? undefined : {})),
    headers: {
      ...(token && endpoint.access !== 'public' && { Authorization: `Bearer ${token}` }),
      ...(file && { 'Content-Type': 'multipart/form-data' }),
    },
    timeout: options.timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS),
    signal: options.signal,
    onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
  });
  return response.data;
}

/** The full address of a path on the server, such as a photo's or a calendar feed's. */
export const serverUrl = (path: string): string => `${serverAddress}${path}`;
