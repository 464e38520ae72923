import Parser from 'rss-parser';
import { webLink } from '@squash/core/api/fields';
import type { Story } from '@squash/core/news/curation';
import { withoutCredit } from '@squash/core/news/duplicates';
import { FeedFault } from './download';

const MAX_ENTRIES = 500;
const LONGEST = { value: 5000, title: 300, summary: 1000, source: 80 };

/** A field holds an object, not text, where a feed nests elements in it. */
type Entry = Record<string, unknown>;

/** Adds `<name>Snippet`, the field as plain text. The parser's types lack this option. */
const asText = (field: string, name: string): never =>
  [field, name, { includeSnippet: true }] as never;

/**
 * Runs on each value before rss-parser sees it. Its own tag stripping takes quadratic time on a
 * run of `<`, and one bad Atom date makes it refuse the whole feed.
 */
function tame(value: string, element: string): string {
  if (['published', 'updated'].includes(element) && Number.isNaN(Date.parse(value))) return '';
  return value
    .slice(0, LONGEST.value)
    .replace(/<\/?(?:a|b|i|em|strong|span)\b[^<>]*>/gi, '')
    .replace(/<\/?[a-z!][^<>]*(?:>|$)/gi, ' ')
    .replaceAll('<', '&lt;');
}

function plain(value: unknown, longest: number): string {
  const text = typeof value === 'string' ? value.replace(/[\s\p{Cc}]+/gu, ' ').trim() : '';
  return text.length > longest ? `${text.slice(0, longest - 1)}…` : text;
}

function storyOf(entry: Entry, feed: { url: string; title: string }, now: Date): Story[] {
  const link = plain(entry.link ?? entry.guid, LONGEST.value);
  const relative = link.startsWith('/') && URL.canParse(link, feed.url);
  const { data: url } = webLink.safeParse(relative ? new URL(link, feed.url).href : link);
  const source = plain(entry.paperSnippet, LONGEST.source) || feed.title;
  const title = withoutCredit(plain(entry.headlineSnippet, LONGEST.title), source);
  if (!url || !title) return [];
  const summary = plain(entry.abstractSnippet || entry.contentSnippet, LONGEST.summary);
  // A missing date, or one in the future, must not pin a story to the top.
  const dated = new Date(plain(entry.isoDate, LONGEST.value));
  const believable = dated.getTime() > 0 && dated < now;
  return [{ title, summary, url, source, publishedAt: believable ? dated : now }];
}

/** Entries with no headline or no web link are left out. */
export async function parseFeed(
  xml: string,
  url: string,
  now: Date,
): Promise<{ title: string; stories: Story[] }> {
  const parser = new Parser<Entry, Entry>({
    xml2js: { valueProcessors: [tame] },
    customFields: {
      feed: [asText('title', 'name')],
      item: [asText('title', 'headline'), asText('summary', 'abstract'), asText('source', 'paper')],
    },
  });
  const feed = await parser.parseString(xml).catch(() => {
    throw new FeedFault(
      'This is not a valid RSS or Atom feed. Give the feed’s address, not a page’s.',
    );
  });
  const title = plain(feed.nameSnippet, LONGEST.source) || new URL(url).hostname;
  const entries = feed.items.slice(0, MAX_ENTRIES);
  return { title, stories: entries.flatMap((entry) => storyOf(entry, { url, title }, now)) };
}
