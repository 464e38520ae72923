import type { Category } from '@squash/core/categories/categories';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Bracket } from '../../components/Bracket';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/states';
import { useUser } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { useDraw } from '../../services/draws';
import { LivePill } from '../live/LiveStatus';
import { cellOf } from './drawLines';
import { usePlayChoices } from './playChoices';
import { CategoryChips, drawnCategories, NO_DRAW, playTab, type PlayTabProps } from './playTab';

function CategoryDraw({
  tournament,
  overview: { own },
  header,
  category,
}: PlayTabProps & { category: Category }): ReactNode {
  const navigation = useAppNavigation();
  const query = useDraw(tournament.id, category);
  const matches = query.data?.items;
  const cells = useMemo(() => {
    const ownIds = own.map(({ id }) => id);
    return (matches ?? []).map((match) => ({
      ...cellOf(match, ownIds),
      badge: match.status === 'live' && <LivePill match={match} />,
    }));
  }, [matches, own]);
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
