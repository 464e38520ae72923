import { courtText } from '@squash/core/draws/wording';
import { useState, type ReactNode } from 'react';
import { Chooser, Field } from '../../components/fields/Field';
import { Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { EmptyState, Loaded } from '../../components/states';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useChosenTournament } from '../../services/imports';
import { useLiveSetUp } from '../../services/liveSetUp';
import { TournamentSheet } from '../imports/TournamentField';
import { FeedCard } from './FeedCard';

function FeedAndCourts({ tournamentId }: { tournamentId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Loaded query={useLiveSetUp(tournamentId)}>
      {({ feedUrl, courts }) => (
        <>
          <Section title="Squore feed">
            <FeedCard tournamentId={tournamentId} feedUrl={feedUrl} />
          </Section>
          <Section title="Livestreams">
            {courts.map(({ court, streamUrl }) => (
              <ListRow
                key={court}
                icon={streamUrl ? 'videocam' : 'videocam-off-outline'}
                title={courtText(court)}
                detail={streamUrl ?? 'No link'}
                onPress={() => navigation.navigate('CourtStreamForm', { tournamentId, court })}
              />
            ))}
            {courts.length === 0 && (
              <EmptyState
                icon="videocam-outline"
                title="No courts yet"
                message="The courts come from the schedule."
                action={{
                  label: 'Import the draws',
                  onPress: () => openPath(`/staff/import?kind=draws&tournamentId=${tournamentId}`),
                }}
              />
            )}
          </Section>
        </>
      )}
    </Loaded>
  );
}

export default function LiveSetUp({ route, navigation }: ScreenProps<'LiveSetUp'>): ReactNode {
  const tournamentId = route.params?.tournamentId ?? '';
  const tournament = useChosenTournament(tournamentId);
  const [choosing, setChoosing] = useState(false);
  return (
    <Page>
      <Field
        label="Tournament"
        hint={
          tournamentId ? undefined : 'Choose one to set up its Squore feed and livestream links.'
        }
      >
        <Chooser
          label="Tournament"
          text={tournament.data?.name}
          placeholder={tournament.isLoading ? 'Loading…' : 'Choose a tournament'}
          onPress={() => setChoosing(true)}
        />
      </Field>
      {tournamentId !== '' && <FeedAndCourts key={tournamentId} tournamentId={tournamentId} />}
      {choosing && (
        <TournamentSheet
          selected={[tournamentId]}
          onPick={(id) => navigation.setParams({ tournamentId: id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}
