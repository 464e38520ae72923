import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isOlympicSquash, regionOf, topicOf } from './curation';
import { fingerprintOf, withoutCredit, withoutDuplicates } from './duplicates';

describe('relevance', () => {
  it.each([
    ['Squash gets its Olympic debut', '', 'Daily Sport', true],
    ['India’s SQUASH hopes for LA28', '', 'Daily Sport', true],
    ['Teenager eyes Los Angeles 2028', 'The squash champion is 18.', 'Daily Sport', true],
    ['Road to the Olympics starts here', '', 'Squash Weekly', true],
    ['Road to the Olympics starts here', '', 'Daily Sport', false],
    ['Road to the Olympics starts here', '', '"squash olympics" - search', false],
    ['Top seed wins the squash nationals', '', 'Squash Weekly', false],
    ['Organisers squash rumours of an Olympic delay', '', 'Daily Sport', false],
    ['An Olympian’s butternut squash', '', 'Daily Sport', false],
    ['New gym has squash courts and an Olympic-size pool', '', 'Daily Sport', false],
  ])('%s | %s | %s', (title, summary, feedTitle, kept) => {
    expect(isOlympicSquash({ title, summary }, feedTitle)).toBe(kept);
  });
});

describe('tags', () => {
  it.each([
    ['India names squad for Asian qualifier', '', 'asia', 'qualification'],
    ['Egypt’s stars aim for gold', 'They train in England and France.', 'africa', 'athletes'],
    ['Glass court for Los Angeles unveiled', '', 'global', 'venue'],
    ['What changes in 2028', 'Referees in Australia try video review.', 'oceania', 'rules'],
    ['Perú and México share a camp', '', 'americas', 'athletes'],
    ['Team GB players learn the qualifying route', '', 'europe', 'qualification'],
    ['India beat England', '', 'global', 'athletes'],
    ['Indiana hosts a camp for us', '', 'global', 'athletes'],
  ])('%s | %s', (title, summary, region, topic) => {
    expect([regionOf({ title, summary }), topicOf({ title, summary })]).toEqual([region, topic]);
  });
});

describe('duplicates', () => {
  const story = (title: string, url: string, day = 1) =>
    fingerprintOf({ title, url, summary: '', source: '', publishedAt: new Date(2027, 0, day) });
  const first = story('Squash is in!', 'https://www.a.example/story/?id=1&p=2');

  it.each([
    ['New headline', 'http://a.example/story?p=2&id=1&utm_source=rss#top', 30, true],
    ['New headline', 'https://m.a.example/story/amp/?id=1&p=2', 1, true],
    ['SQUASH is “in”', 'https://b.example/other', 3, true],
    ['Squash is in!', 'https://b.example/other', 8, false],
    ['New headline', 'https://www.a.example/story/?id=2&p=2', 1, false],
  ])('%s at %s on day %i', (title, url, day, repeats) => {
    expect(withoutDuplicates([story(title, url, day)], [first])).toHaveLength(repeats ? 0 : 1);
  });

  it('drops only the paper’s name from a headline', () => {
    expect(withoutCredit('Squash is in - Daily Sport', 'Daily Sport')).toBe('Squash is in');
    expect(withoutCredit('A win for Daily Sport', 'Daily Sport')).toBe('A win for Daily Sport');
  });

  it('adds nothing when a feed is read again', () => {
    const stories = fc
      .tuple(fc.nat(4), fc.nat(8), fc.nat(30))
      .map(([title, page, day]) => story(`Story ${title}`, `https://a.example/${page}`, day));
    fc.assert(
      fc.property(fc.array(stories, { minLength: 1 }), (feed) => {
        const kept = withoutDuplicates(feed, []);
        expect(kept.length).toBeGreaterThan(0);
        expect(new Set(kept.map(({ linkKey }) => linkKey)).size).toBe(kept.length);
        expect(withoutDuplicates(feed, kept)).toEqual([]);
      }),
      { seed: 7 },
    );
  });
});
