import { wordsOf, type Story } from './curation';

/** Further apart than this, the same headline is a new story, such as a weekly round-up. */
const SAME_STORY_MS = 5 * 24 * 60 * 60 * 1000;
const TRACKING_PARAMETER = /^(utm_\w+|fbclid|gclid|mc_\w+|ocid|ref|amp)$/i;

export interface Fingerprint {
  linkKey: string;
  titleKey: string;
  publishedAt: Date;
}

function linkKeyOf(link: string): string {
  const { host, pathname, searchParams } = new URL(link);
  const kept = [...searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name)).sort();
  const page = host.replace(/^(www|m|amp)\./, '') + pathname.replace(/(\/amp)?\/?$/, '');
  return `${page}?${new URLSearchParams(kept)}`;
}

/** Aggregators end a headline with the paper's name. */
export function withoutCredit(title: string, source: string): string {
  const rest = title.endsWith(source) ? title.slice(0, -source.length) : '';
  return / [-–—|] $/.test(rest) ? rest.slice(0, -3) : title;
}

export const fingerprintOf = ({ url, title, publishedAt }: Story): Fingerprint => ({
  linkKey: linkKeyOf(url),
  titleKey: wordsOf(title),
  publishedAt,
});

const sameStory = (a: Fingerprint, b: Fingerprint): boolean =>
  a.linkKey === b.linkKey ||
  (a.titleKey === b.titleKey &&
    Math.abs(a.publishedAt.getTime() - b.publishedAt.getTime()) <= SAME_STORY_MS);

/** The arrivals that repeat neither a known story nor each other. The earliest telling stays. */
export function withoutDuplicates<Arrival extends Fingerprint>(
  arrivals: Arrival[],
  known: Fingerprint[],
): Arrival[] {
  const kept: Arrival[] = [];
  const oldestFirst = [...arrivals].sort((a, b) => +a.publishedAt - +b.publishedAt);
  for (const arrival of oldestFirst) {
    const repeats = (other: Fingerprint): boolean => sameStory(arrival, other);
    if (!known.some(repeats) && !kept.some(repeats)) kept.push(arrival);
  }
  return kept;
}
