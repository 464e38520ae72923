import type { ServerResponse } from 'node:http';
import { afterAll, describe, expect, it } from 'vitest';
import { downloadFeed } from './download';
import { parseFeed } from './parseFeed';
import { isPublicAddress } from './publicAddress';
import { rss, rssItem, startFeedSite } from './testFeeds';

const site = await startFeedSite();
afterAll(() => site.stop());

const anywhere = () => true;
const redirectTo = (location: string) => (response: ServerResponse) =>
  response.writeHead(302, { location }).end();

describe('the address rule', () => {
  it.each([
    ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.31.0.1', '192.168.1.1', '169.254.1.1'],
    ...['100.64.0.1', '255.255.255.255', '::', '::1', 'fd00::1', 'fe80::1', '::ffff:7f00:1'],
    ...['64:ff9b::a00:1', '2002:a00:1::'],
  ])('refuses %s', (address) => expect(isPublicAddress(address)).toBe(false));

  it.each(['172.32.0.1', '93.184.216.34', '2606:2800::1'])('allows %s', (address) =>
    expect(isPublicAddress(address)).toBe(true),
  );

  it.each(['127.0.0.1', 'localhost', '2130706433'])('sends nothing to %s', async (host) => {
    const url = site.serve('/private', rss()).replace('127.0.0.1', host);
    await expect(downloadFeed(url, isPublicAddress)).rejects.toThrow('private network');
    expect(site.requests).not.toContain('/private');
  });

  it('is applied again after a redirect', async () => {
    const url = site.serve('/hop', redirectTo(site.serve('/private', rss())));
    const verdicts = [true, false];
    await expect(downloadFeed(url, () => verdicts.shift()!)).rejects.toThrow('private network');
    expect(site.requests).not.toContain('/private');
  });
});

describe('downloading', () => {
  it('follows a redirect, and reads the declared encoding', async () => {
    const xml = `<?xml version="1.0" encoding="ISO-8859-1"?>${rss('Perú')}`;
    site.serve('/new', Buffer.from(xml, 'latin1'));
    expect(await downloadFeed(site.serve('/old', redirectTo('/new')), anywhere)).toBe(xml);
  });

  it.each([
    ['HTTP 404', (response: ServerResponse) => response.writeHead(404).end()],
    ['ECONNRESET', (response: ServerResponse) => response.destroy()],
    ['more than 5 times', redirectTo('/bad')],
    ['not http or https', redirectTo('data:,feed')],
    ['limit of 3 MB', Buffer.alloc(4 * 2 ** 20)],
  ])('reports %s', async (message, reply) => {
    await expect(downloadFeed(site.serve('/bad', reply), anywhere)).rejects.toThrow(message);
  });

  it('gives up on a feed that starts and never ends', async () => {
    const limit = new AbortController();
    const url = site.serve('/slow', (response) => response.write('<rss', () => limit.abort()));
    await expect(downloadFeed(url, anywhere, limit.signal)).rejects.toThrow('more than 10 seconds');
  });
});

describe('parsing', () => {
  const now = new Date('2027-01-06T00:00:00Z');
  const storiesOf = async (xml: string) =>
    (await parseFeed(xml, 'https://wire.example/feed', now)).stories;

  it('gives plain text and web links only', async () => {
    const stories = await storiesOf(
      rss(
        rssItem(
          '<![CDATA[<b>Squash</b>&#8217;s day &amp; night: 2 < 3 - Daily]]>',
          '/a?x=1&amp;copy=2',
          '<source url="https://daily.example">Daily</source><pubDate>Tue, 05 Jan 2027 10:00:00 +0530</pubDate><description>&lt;p&gt;One&lt;/p&gt;&lt;p&gt;two&lt;/p&gt;</description>',
        ),
        rssItem('Script', 'javascript:alert(1)'),
        rssItem('', 'https://wire.example/untitled'),
      ),
    );
    expect(stories).toEqual([
      {
        title: 'Squash’s day & night: 2 < 3',
        summary: 'One two',
        url: 'https://wire.example/a?x=1&copy=2',
        source: 'Daily',
        publishedAt: new Date('2027-01-05T04:30:00Z'),
      },
    ]);
  });

  it('reads Atom, and dates a story with a bad or future date now', async () => {
    const entry = (date: string) =>
      `<entry><title type="html">A &amp;amp; B</title><link href="https://wire.example/a"/><summary>Short</summary><published>${date}</published></entry>`;
    const story = { title: 'A & B', summary: 'Short', source: 'Atom Wire', publishedAt: now };
    expect(
      await storiesOf(
        `<feed><title>Atom Wire</title>${entry('soon')}${entry('2030-01-01')}</feed>`,
      ),
    ).toMatchObject([story, story]);
  });

  it('copes with a megabyte of unclosed tags', async () => {
    const description = `<description><![CDATA[${'<p '.repeat(350_000)}]]></description>`;
    expect(
      await storiesOf(rss(rssItem('Odd', 'https://wire.example/a', description))),
    ).toHaveLength(1);
  });

  it.each(['', '<html><body>Home</body></html>', '<rss version="2.0"><channel>', '{}'])(
    'refuses %j',
    (xml) => expect(storiesOf(xml)).rejects.toThrow('not a valid RSS or Atom feed'),
  );
});
