import { lookup } from 'node:dns';
import { get as getHttp, type IncomingMessage } from 'node:http';
import { get as getHttps } from 'node:https';
import { isIP, type LookupFunction } from 'node:net';

const MAX_FEED_MEGABYTES = 3;
const MAX_REDIRECTS = 5;
const MAX_SECONDS = 10;
const REDIRECTS = [301, 302, 303, 307, 308];
const HEADERS = {
  'user-agent': 'SquashSocial/1 (news reader)',
  accept: 'application/rss+xml, application/atom+xml, application/xml, */*;q=0.5',
  'accept-encoding': 'identity',
};

/** Why a feed could not be read, in words for staff. */
export class FeedFault extends Error {}

export type AddressRule = (address: string) => boolean;

const notPublic = (): FeedFault =>
  new FeedFault('The address leads to a private network, not the public internet.');

/** Checks the very addresses that the connection will use, so a second DNS answer cannot differ. */
const guardedLookup =
  (allows: AddressRule): LookupFunction =>
  (hostname, options, answer) =>
    lookup(hostname, options, (error, found, family) => {
      if (error) return answer(error, found);
      const addresses = Array.isArray(found) ? found.map(({ address }) => address) : [found];
      answer(addresses.every(allows) ? null : notPublic(), found, family);
    });

function request(url: URL, allows: AddressRule, signal: AbortSignal): Promise<IncomingMessage> {
  const get = { 'http:': getHttp, 'https:': getHttps }[url.protocol];
  if (!get) throw new FeedFault('The feed redirects to an address that is not http or https.');
  // Node does no lookup for a host that is already an IP address.
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (isIP(host) && !allows(host)) throw notPublic();
  const options = { signal, headers: HEADERS, agent: false, lookup: guardedLookup(allows) };
  return new Promise((resolve, reject) => get(url, options, resolve).on('error', reject));
}

async function textOf(response: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > MAX_FEED_MEGABYTES * 2 ** 20) {
      throw new FeedFault(`The feed is over the limit of ${MAX_FEED_MEGABYTES} MB.`);
    }
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  const declarations = `${response.headers['content-type']} ${bytes.toString('latin1', 0, 100)}`;
  return new TextDecoder(/(?:charset|encoding)=["']?([\w-]+)/i.exec(declarations)?.[1]).decode(
    bytes,
  );
}

async function follow(url: URL, allows: AddressRule, signal: AbortSignal): Promise<string> {
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const response = await request(url, allows, signal);
    const { statusCode = 0, headers } = response;
    if (statusCode === 200) return textOf(response);
    response.destroy();
    if (!REDIRECTS.includes(statusCode) || !headers.location) {
      throw new FeedFault(`The site answered with HTTP ${statusCode}.`);
    }
    url = new URL(headers.location, url);
  }
  throw new FeedFault(`The feed redirects more than ${MAX_REDIRECTS} times.`);
}

/** The time limit covers the whole download, so a feed that trickles is stopped too. */
export async function downloadFeed(
  url: string,
  allows: AddressRule,
  signal = AbortSignal.timeout(MAX_SECONDS * 1000),
): Promise<string> {
  try {
    return await follow(new URL(url), allows, signal);
  } catch (error) {
    if (error instanceof FeedFault) throw error;
    if (signal.aborted) throw new FeedFault(`The feed took more than ${MAX_SECONDS} seconds.`);
    const { code, message } = error as NodeJS.ErrnoException;
    throw new FeedFault(`The feed could not be fetched (${code ?? message}).`);
  }
}
