import type { ReactNode } from 'react';
import { optionsFrom } from '../../components/option';
import { TabStrip } from '../../components/TabStrip';
import type { ScreenProps } from '../../navigation/params';
import { FollowedMatches } from './FollowedMatches';
import { FollowedPlayers } from './FollowedPlayers';

const TABS = optionsFrom({ coming: 'Matches', results: 'Results', players: 'Players' });

export default function Following({ route, navigation }: ScreenProps<'Following'>): ReactNode {
  const tab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'coming';
  const open = (tab: string): void => navigation.setParams({ tab });
  const header = <TabStrip options={TABS} value={tab} onChange={open} />;
  if (tab === 'players') return <FollowedPlayers header={header} />;
  return <FollowedMatches key={tab} show={tab} header={header} onFind={() => open('players')} />;
}
