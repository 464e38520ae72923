import type { ReactNode } from 'react';
import { TabStrip } from '../../components/TabStrip';
import { LazyView } from '../../navigation/LazyView';
import type { ScreenProps } from '../../navigation/params';
import { RANKING_TABS } from './tabs';

export default function Rankings({ route, navigation }: ScreenProps<'Rankings'>): ReactNode {
  const { value, load } =
    RANKING_TABS.find((tab) => tab.value === route.params?.tab) ?? RANKING_TABS[0];
  const header = (
    <TabStrip
      options={RANKING_TABS}
      value={value}
      onChange={(tab) => navigation.setParams({ tab })}
    />
  );
  return <LazyView key={value} load={load} props={{ header }} />;
}
