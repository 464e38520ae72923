import { AxiosError } from 'axios';
import { ApiError } from '../api/ApiError';
import { http } from '../api/client';

let routes = [];
let calls = [];

const patternOf = (path) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

/** Throw these from a reply function. */
export const refusal = (status, message) => new ApiError(status, message);
export const noConnection = () => new ApiError(null, 'Network Error');

/** Stands in for the server, below the real client. A route with no reply is unreachable. */
export const fakeApi = {
  /** `reply` is a value, or a function of `{ params, query, body, token }`. The latest one wins. */
  on(endpoint, reply) {
    routes.unshift({ endpoint, reply });
    return fakeApi;
  },
  callsTo: (endpoint) => calls.filter((call) => call.endpoint === endpoint),
  reset() {
    routes = [];
    calls = [];
  },
};

async function answer(config) {
  const [path, search] = config.url.split('?');
  const route = routes.find(
    ({ endpoint }) =>
      endpoint.method === config.method.toUpperCase() && patternOf(endpoint.path).test(path),
  );
  if (!route) throw noConnection();
  const call = {
    endpoint: route.endpoint,
    params: { ...patternOf(route.endpoint.path).exec(path).groups },
    query: require('node:querystring').parse(search ?? ''),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
  calls.push(call);
  return typeof route.reply === 'function' ? route.reply(call) : route.reply;
}

http.defaults.adapter = async (config) => {
  try {
    return { status: 200, statusText: 'OK', headers: {}, config, data: await answer(config) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const response = error.status && { status: error.status, data: { message: error.message } };
    throw new AxiosError(error.message, undefined, config, undefined, response ?? undefined);
  }
};
