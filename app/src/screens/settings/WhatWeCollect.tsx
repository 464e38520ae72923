import { PURGE_WITHIN_DAYS } from '@squash/core/deletion/api';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Page } from '../../components/Page';

const COLLECTED = {
  'E-mail address': 'Used to send your sign-in code. Other players never see it.',
  Profile:
    'Your name, photo, city, level, home clubs and rating are shown to signed-in players. Your federation ID is shown once staff have verified it.',
  'Phone number':
    'Optional. Shown only between two players after one accepts the other’s request. A block hides it again.',
  Location:
    'Read only when you look for nearby players, and rounded to about 1 km. Nobody is shown where you are or how far away. An under-18 account stores none.',
  Messages:
    'A chat is shown to its two players, a club post to the club’s page, and support messages and reports to staff. They are stored without end-to-end encryption.',
  Squash:
    'Your matches, entries, teams and challenges make up histories, draws and tables. Your watch list and whom you follow decide your alerts.',
  'Photos and videos':
    'Photos lose their GPS tags on upload. A video goes to your own YouTube account, with your consent. We keep its title and an encrypted key for uploading.',
  'Other companies':
    'There are no adverts or analytics. Google draws the maps on phones, and YouTube plays the videos.',
  'How long': `Until you request deletion in Settings. That hides your profile at once and erases your data within ${PURGE_WITHIN_DAYS} days.`,
};

export default function WhatWeCollect(): ReactNode {
  return (
    <Page>
      {Object.entries(COLLECTED).map(([label, value]) => (
        <Card key={label}>
          <Fact label={label} value={value} />
        </Card>
      ))}
    </Page>
  );
}
