import type { PlayOverview } from '@squash/core/draws/api';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { EmptyState, Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { usePlayOverview } from '../../services/draws';
import { useTournamentDetail } from '../../services/tournaments';
import { CategoryDesk } from './CategoryDesk';
import { Referees } from './Referees';

function Desk({
  tournament,
  overview,
}: {
  tournament: StoredTournament;
  overview: PlayOverview;
}): ReactNode {
  const { id, name, source } = tournament;
  const user = useUser();
  const navigation = useAppNavigation();
  const local = source === 'local';
  if (!overview.organises)
    return (
      <EmptyState icon="lock-closed-outline" title="Only the organiser can run this tournament" />
    );
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {name}
      </Text>
      {local ? (
        <ListRow
          icon="create-outline"
          title="Edit or cancel"
          onPress={() => navigation.navigate('EditLocalTournament', { id })}
        />
      ) : (
        (['entries', 'draws'] as const).map((kind) => (
          <ListRow
            key={kind}
            icon="cloud-upload-outline"
            title={`Import ${kind}`}
            onPress={() => navigation.navigate('SpreadsheetImport', { kind, tournamentId: id })}
          />
        ))
      )}
      {user.role === 'admin' && (
        <ListRow
          icon="radio-outline"
          title="Live scores and streams"
          onPress={() => openPath(`/staff/live?tournamentId=${id}`)}
        />
      )}
      {overview.categories
        .filter(({ entries }) => local || entries > 0)
        .map((desk) => (
          <CategoryDesk key={desk.category} id={id} local={local} {...desk} />
        ))}
      <Referees id={id} />
    </>
  );
}

export default function OrganiserDesk({ route }: ScreenProps<'OrganiserDesk'>): ReactNode {
  const detail = useTournamentDetail(route.params.id);
  const play = usePlayOverview(route.params.id);
  return (
    <Page onRefresh={play.refetch}>
      <Loaded query={detail}>
        {(tournament) => (
          <Loaded query={play}>
            {(overview) => <Desk tournament={tournament} overview={overview} />}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}
