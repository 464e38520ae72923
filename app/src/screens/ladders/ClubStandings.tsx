import type { ReactNode } from 'react';
import { TabStrip } from '../../components/TabStrip';
import { useHeader } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useLadder } from '../../services/ladders';
import { ClubLadder } from './ClubLadder';
import { ClubTable } from './ClubTable';

const TABS = [
  { value: 'ladder', label: 'Ladder', View: ClubLadder },
  { value: 'rankings', label: 'Rankings', View: ClubTable },
] as const;

export default function ClubStandings({
  route,
  navigation,
}: ScreenProps<'ClubStandings'>): ReactNode {
  const { id, tab } = route.params;
  const { value, View } = TABS.find((option) => option.value === tab) ?? TABS[0];
  useHeader({ title: useLadder(id).firstPage?.club.name });
  const header = (
    <TabStrip options={TABS} value={value} onChange={(tab) => navigation.setParams({ tab })} />
  );
  return <View key={id} clubId={id} header={header} />;
}
