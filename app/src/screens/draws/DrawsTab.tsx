import type { Category } from '@squash/core/categories/categories';
import type { DrawMatch } from '@squash/core/draws/drawMatch';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Bracket } from '../../components/Bracket';
import type { BracketCell } from '../../components/BracketBox';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/states';
import { useUser } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { useDraw } from '../../services/draws';
import { LivePill } from '../live/LiveStatus';
import { cellOf } from './drawLines';
import { usePlayChoices } from './playChoices';
import { CategoryChips, drawnCategories, NO_DRAW, playTab, type PlayTabProps } from './playTab';

/** An unchanged match keeps its cell, so a live score redraws one box and not the sheet. */
function cellMaker(ownEntryIds: string[]): (match: DrawMatch) => BracketCell {
  const cells = new WeakMap<DrawMatch, BracketCell>();
  return (match) => {
    const cell = cells.get(match) ?? {
      ...cellOf(match, ownEntryIds),
      badge: match.status === 'live' && <LivePill match={match} />,
    };
    cells.set(match, cell);
    return cell;
  };
}

function CategoryDraw({
  tournament,
  overview: { own },
  header,
  category,
}: PlayTabProps & { category: Category }): ReactNode {
  const navigation = useAppNavigation();
  const query = useDraw(tournament.id, category);
  const matches = query.data?.items;
  const cellFor = useMemo(() => cellMaker(own.map(({ id }) => id)), [own]);
  const cells = useMemo(() => matches?.map(cellFor) ?? [], [matches, cellFor]);
  const open = useCallback(
    (id: string) => navigation.navigate('DrawMatchPage', { id }),
    [navigation],
  );
  const inPlay = matches?.find(({ status }) => status !== 'done') ?? matches?.at(-1);
  return (
    <Bracket
      query={query}
      cells={cells}
      currentRound={inPlay?.roundNumber}
      onOpen={open}
      header={header}
      empty={NO_DRAW}
    />
  );
}

export default playTab(function DrawsTab({ tournament, overview, header }): ReactNode {
  const user = useUser();
  const [choices, choose] = usePlayChoices(tournament.id);
  const { categories, value } = drawnCategories(overview, choices.category);
  const drawn = categories.map(({ category }) => category);
  const likeliest = [...overview.own.map(({ category }) => category), ...user.categories, ...drawn];
  const category = value ?? likeliest.find((category) => drawn.includes(category));
  if (!category) {
    return (
      <Page>
        {header}
        <EmptyState {...NO_DRAW} />
      </Page>
    );
  }
  const top = (
    <>
      {header}
      <CategoryChips single categories={categories} value={category} onChange={choose} />
    </>
  );
  return <CategoryDraw key={category} {...{ tournament, overview, category }} header={top} />;
});
