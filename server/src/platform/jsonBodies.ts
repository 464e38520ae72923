import type { FastifyInstance } from 'fastify';
import { jsonShapeFault } from './jsonShape';
import { Refusal } from './refusal';

/** The largest batch of rally events has 6,000. */
const MAX_BODY_VALUES = 20_000;

const WRONG_TYPE =
  'Send the request as application/json or, to upload a file, as multipart form data';

/** A request with no body counts as `{}`, whatever type its sender declares for it. */
export function acceptJsonBodies(http: FastifyInstance): void {
  const parse = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null, {});
      const fault = jsonShapeFault(text, MAX_BODY_VALUES);
      if (fault) return done(new Refusal(413, `The request ${fault}`));
      void parse(request, text, done);
    },
  );
  http.addContentTypeParser('*', ({ headers, is404 }, _, done) => {
    const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    done(isEmpty || is404 ? null : new Refusal(415, WRONG_TYPE), {});
  });
  http.addHook('onRoute', (route) => {
    if (!route.schema?.body) return;
    route.preValidation = async (request) => {
      if (request.isMultipart()) throw new Refusal(415, WRONG_TYPE);
      if (request.body === undefined) request.body = {};
    };
  });
}
