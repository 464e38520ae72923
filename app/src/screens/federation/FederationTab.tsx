import { categoryLabel, type Category } from '@squash/core/categories/categories';
import { monthLabel, pointsLabel } from '@squash/core/federation/records';
import { useState, type ReactNode } from 'react';
import { FilterStrip } from '../../components/FilterStrip';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { PagedList } from '../../components/PagedList';
import { useUser } from '../../context/session';
import { useFederationRanking } from '../../services/federation';
import { RankNumber } from '../rankings/RankedRow';
import type { RankingTabProps } from '../rankings/tabs';
import { openFederationPlayer, playerLine } from './playerLine';

export default function FederationTab({ header }: RankingTabProps): ReactNode {
  const { federationId } = useUser();
  const [chosen, setChosen] = useState<{ category?: Category; month?: string }>({});
  const [sheet, setSheet] = useState<'category' | 'month' | null>(null);
  const table = useFederationRanking(chosen);
  const { category, month, categories = [], months = [] } = table.firstPage ?? {};
  const close = (): void => setSheet(null);
  return (
    <>
      <PagedList
        query={table}
        keyOf={({ player }) => player.id}
        header={
          <>
            {header}
            {category && month && (
              <FilterStrip
                filters={[
                  {
                    name: 'Category',
                    label: categoryLabel(category),
                    active: chosen.category !== undefined,
                    onPress: () => setSheet('category'),
                  },
                  {
                    name: 'Month',
                    label: monthLabel(month),
                    active: chosen.month !== undefined,
                    onPress: () => setSheet('month'),
                  },
                ]}
                onReset={() => setChosen({})}
              />
            )}
          </>
        }
        renderItem={({ rank, points, player }) => (
          <ListRow
            highlighted={federationId !== null && player.federationId === federationId}
            leading={<RankNumber rank={rank} />}
            title={player.name}
            detail={playerLine(player, points === null ? null : pointsLabel(points))}
            onPress={() => openFederationPlayer(player)}
          />
        )}
        empty={{
          icon: 'podium-outline',
          title: 'No federation rankings yet',
          message: 'They are listed here once staff import a month’s rankings.',
        }}
      />
      {sheet === 'category' && category && (
        <OptionSheet
          title="Category"
          options={categories.map((value) => ({ value, label: categoryLabel(value) }))}
          selected={[category]}
          onPick={(picked) => setChosen({ category: picked })}
          onClose={close}
        />
      )}
      {sheet === 'month' && category && month && (
        <OptionSheet
          title="Month"
          options={months.map((value) => ({ value, label: monthLabel(value) }))}
          selected={[month]}
          onPick={(picked) => setChosen({ category, month: picked })}
          onClose={close}
        />
      )}
    </>
  );
}
