import { categoryLabel, type Category } from '@squash/core/categories/categories';
import type { PlayOverview } from '@squash/core/draws/api';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Page } from '../../components/Page';
import { Pending, type EmptyStateProps } from '../../components/states';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { usePlayOverview } from '../../services/draws';
import type { TournamentTabProps } from '../tournaments/tabs';
import { Invitation } from './Invitation';

export interface PlayTabProps {
  tournament: StoredTournament;
  overview: PlayOverview;
  header: ReactNode;
}

export const NO_DRAW: EmptyStateProps = {
  icon: 'git-network-outline',
  title: 'The draw is not out yet',
  message: 'Watch the tournament from its Info tab, and you are told when it is.',
};

/** Gives a tab the tournament's overview, and puts invitations and the organiser's way in on top. */
export function playTab(Body: ComponentType<PlayTabProps>): ComponentType<TournamentTabProps> {
  return function PlayTab({ tournament, header }: TournamentTabProps): ReactNode {
    const navigation = useAppNavigation();
    const query = usePlayOverview(tournament.id);
    const overview = query.data;
    if (!overview) {
      return (
        <Page>
          {header}
          <Pending query={query} />
        </Page>
      );
    }
    const top = (
      <>
        {header}
        {overview.own
          .filter(({ status }) => status === 'invited')
          .map((entry) => (
            <Invitation key={entry.id} entry={entry} />
          ))}
        {overview.organises && (
          <Button
            kind="outline"
            icon="construct-outline"
            label="Organise"
            onPress={() => navigation.navigate('OrganiserDesk', { id: tournament.id })}
          />
        )}
      </>
    );
    return <Body tournament={tournament} overview={overview} header={top} />;
  };
}

interface CategoryChipsProps {
  categories: PlayOverview['categories'];
  /** Undefined is every category, which is offered unless `single` is set. */
  value: Category | undefined;
  onChange: (choice: { category: Category | undefined }) => void;
  single?: boolean;
}

export function CategoryChips({
  categories,
  value,
  onChange,
  single,
}: CategoryChipsProps): ReactNode {
  if (categories.length < (single ? 1 : 2) && !value) return null;
  const options = categories.map(({ category }) => ({
    value: category,
    label: categoryLabel(category),
  }));
  return (
    <Chips<Category | 'all'>
      label="Category"
      options={single ? options : [{ value: 'all', label: 'All' }, ...options]}
      value={value ?? 'all'}
      onChange={(choice) => onChange({ category: choice === 'all' ? undefined : choice })}
    />
  );
}

/** The categories that have a draw, and the chosen one if it is among them. */
export function drawnCategories(
  { categories }: PlayOverview,
  chosen: Category | undefined,
): { categories: PlayOverview['categories']; value: Category | undefined } {
  const drawn = categories.filter((option) => option.drawn);
  return { categories: drawn, value: drawn.find(({ category }) => category === chosen)?.category };
}

export function ZoneNote({ tournament, overview }: Omit<PlayTabProps, 'header'>): ReactNode {
  if (overview.days.length === 0) return null;
  return (
    <Text variant="small" tone="quiet">
      Times are local to {tournament.city ?? overview.timeZone}.
    </Text>
  );
}
