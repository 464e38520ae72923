import { foldText } from '../places/cityKey';
import type { Region, Topic } from './api';
import { FALSE_FRIENDS, OLYMPICS, REGION_WORDS, SQUASH, TOPIC_WORDS } from './vocabulary';

/** An entry of a feed, as plain text. */
export interface Story {
  title: string;
  summary: string;
  url: string;
  source: string;
  publishedAt: Date;
}

type Wording = Pick<Story, 'title' | 'summary'>;

export const wordsOf = (text: string): string =>
  foldText(text.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim());

const mentions = (text: string, pattern: RegExp): number =>
  wordsOf(text).replace(FALSE_FRIENDS, ' ').match(pattern)?.length ?? 0;

/** A squash site seldom names the sport in a headline, so its own title speaks for it. */
export function isOlympicSquash({ title, summary }: Wording, feedTitle: string): boolean {
  const text = `${title} ${summary}`;
  // A search feed is titled with its query, such as "squash olympics", and vouches for nothing.
  const squashSite = mentions(feedTitle, SQUASH) > 0 && mentions(feedTitle, OLYMPICS) === 0;
  return mentions(text, OLYMPICS) > 0 && (squashSite || mentions(text, SQUASH) > 0);
}

/** The tags mentioned most, by the headline or, if it names none, by the summary. */
function leadingTags<Tag extends string>(story: Wording, words: Record<Tag, RegExp>): Tag[] {
  const tags = Object.keys(words) as Tag[];
  for (const text of [story.title, story.summary]) {
    const counts = tags.map((tag) => mentions(text, words[tag]));
    const most = Math.max(...counts);
    if (most > 0) return tags.filter((_, index) => counts[index] === most);
  }
  return [];
}

export function regionOf(story: Wording): Region {
  const [first, rival] = leadingTags(story, REGION_WORDS);
  return first && !rival ? first : 'global';
}

export const topicOf = (story: Wording): Topic => leadingTags(story, TOPIC_WORDS)[0] ?? 'athletes';
