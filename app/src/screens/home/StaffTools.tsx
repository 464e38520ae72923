import type { ReactNode } from 'react';
import { MenuRows } from '../../components/MenuRows';
import { Page } from '../../components/Page';
import { useContributions } from '../../navigation/contributions';

export default function StaffTools(): ReactNode {
  const { staffTools } = useContributions();
  return (
    <Page>
      <MenuRows entries={staffTools} />
    </Page>
  );
}
