import type { ReactNode } from 'react';
import type { MenuEntry } from '../navigation/areaRoutes';
import { openPath } from '../navigation/navigate';
import { Column } from './layout';
import { ListRow } from './ListRow';

export function MenuRows({ entries }: { entries: MenuEntry[] }): ReactNode {
  return (
    <Column>
      {entries.map(({ path, icon, label, detail }) => (
        <ListRow
          key={path}
          icon={icon}
          title={label}
          detail={detail}
          onPress={() => openPath(path)}
        />
      ))}
    </Column>
  );
}
