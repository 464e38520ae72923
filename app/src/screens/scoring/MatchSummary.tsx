import { ratingChangeText } from '@squash/core/rankings/rating';
import { PLAYER_KEYS } from '@squash/core/scoring/format';
import { scoreOf } from '@squash/core/scoring/game';
import { shareText } from '@squash/core/scoring/shareText';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row, Section } from '../../components/layout';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useUnloadWarning } from '../../components/useUnloadWarning';
import { openPath, openTab, useHeader } from '../../navigation/navigate';
import { acceptMatches, correctPlayers } from '../../services/scoring/actions';
import { useCircumstances } from '../../services/scoring/hooks';
import { mayCorrectPlayers } from '../../services/scoring/marking';
import { matchStore, uploadQueue } from '../../services/scoring/phone';
import { namesOf, stateOf, type PhoneMatch } from '../../services/scoring/phoneMatch';
import { uploadState, type Circumstances } from '../../services/scoring/uploadState';
import { MatchStatistics } from './MatchStatistics';
import { PlayerFields } from './PlayerFields';
import { ResultCard } from './ResultCard';
import { ScoreSheet } from './ScoreSheet';
import { shareResult } from './shareResult';
import { UploadStatus } from './UploadStatus';

function whyUnrated(match: PhoneMatch): string {
  const { players, receipt, fixture } = match;
  if (stateOf(match).ending !== 'played') return 'A match that is cut short moves no rating.';
  if (receipt.status === 'disputed') return 'No rating moves until the dispute is settled.';
  if (!fixture && !(players.A.userId && players.B.userId))
    return 'A match with a guest moves no rating.';
  const closed = receipt.status === 'confirmed' || receipt.status === 'withdrawn';
  return closed ? 'This match moved no rating.' : 'Ratings move once the result is confirmed.';
}

function RatingChange({ match }: { match: PhoneMatch }): ReactNode {
  const { ratingChange, status } = match.receipt;
  if (!ratingChange || status !== 'confirmed') return <Text tone="quiet">{whyUnrated(match)}</Text>;
  return PLAYER_KEYS.map((player) => (
    <Row key={player}>
      <Column grow>
        <Text>{match.players[player].name}</Text>
      </Column>
      <Text variant="mono">{ratingChangeText(scoreOf(ratingChange, player))}</Text>
    </Row>
  ));
}

/** The one thing that would move the upload on, if the marker can do anything. */
function NextMove({
  match,
  circumstances,
}: {
  match: PhoneMatch;
  circumstances: Circumstances;
}): ReactNode {
  const { id, ownerId, receipt } = match;
  const { userId, online, unsaved, activity } = circumstances;
  if (unsaved)
    return <Button kind="raised" label="Save again" onPress={() => void matchStore.save(id)} />;
  if (!userId) return <Button kind="raised" label="Sign in" onPress={() => openPath('/sign-in')} />;
  if (!ownerId)
    return (
      <Button kind="raised" label="Upload from my account" onPress={() => acceptMatches([id])} />
    );
  if (ownerId !== userId || !online) return null;
  if (receipt.problem?.kind === 'refused' || activity === 'retrying') {
    return <Button kind="raised" label="Try again" onPress={() => uploadQueue.retry(id)} />;
  }
  return (
    receipt.status && (
      <Button kind="outline" label="Open match page" onPress={() => openPath(`/matches/${id}`)} />
    )
  );
}

export function MatchSummary({ match }: { match: PhoneMatch }): ReactNode {
  const circumstances = useCircumstances(match.id);
  const state = stateOf(match);
  const names = namesOf(match);
  useHeader({ title: 'Result' });
  useUnloadWarning(circumstances.unsaved);
  useEffect(() => void uploadQueue.recheck(), []);

  const share = (): void => void shareResult(shareText(state, names, match.label)).catch(showError);
  return (
    <Page
      footer={
        <Row>
          <Button
            grow
            kind="outline"
            icon="share-social-outline"
            label="Share result"
            onPress={share}
          />
          <Button grow label="Next match" onPress={() => openTab('Score')} />
        </Row>
      }
    >
      <ResultCard match={match}>
        <UploadStatus {...uploadState(match, circumstances)} />
        {mayCorrectPlayers(match) && (
          <PlayerFields
            players={match.players}
            onChange={(players) => correctPlayers(match.id, players)}
          />
        )}
        <NextMove match={match} circumstances={circumstances} />
      </ResultCard>
      <Section title="Rating">
        <Card>
          <RatingChange match={match} />
        </Card>
      </Section>
      {state.games.length > 0 && (
        <>
          <Section title="Figures">
            <MatchStatistics state={state} names={names} />
          </Section>
          <Section title="Score sheet">
            <ScoreSheet state={state} names={names} />
          </Section>
        </>
      )}
    </Page>
  );
}
