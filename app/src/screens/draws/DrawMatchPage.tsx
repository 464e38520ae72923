import type { DrawMatchDetail } from '@squash/core/draws/api';
import { playerOn, stageText } from '@squash/core/draws/wording';
import { PLAYER_KEYS } from '@squash/core/scoring/format';
import type { ReactNode } from 'react';
import { EntrantLine } from '../../components/BracketBox';
import { Button } from '../../components/Button';
import { HeadlineCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { SampleTag } from '../../components/Pill';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useDrawMatch } from '../../services/draws';
import { StreamButton } from '../live/LiveStatus';
import { openConsole } from '../scoring/openConsole';
import { lineOf } from './drawLines';
import { GamesLine, MatchPills } from './DrawMatchCard';
import { MatchCorrections } from './MatchCorrections';
import { usePlayChoices } from './playChoices';
import { PlayerRow } from './PlayerRow';

function MatchView({ match }: { match: DrawMatchDetail }): ReactNode {
  const { id, tournamentId, category, marking, liveUrl } = match;
  const navigation = useAppNavigation();
  const [, choose] = usePlayChoices(tournamentId);
  const openDraw = (): void => {
    choose({ category });
    navigation.navigate('TournamentPage', { id: tournamentId, tab: 'draws' });
  };
  return (
    <>
      <HeadlineCard overline={match.tournamentName} title={stageText(match)}>
        {match.sample && <SampleTag />}
        {PLAYER_KEYS.map((side) => (
          <EntrantLine key={side} large {...lineOf(match, side)} />
        ))}
        <GamesLine match={match} />
        {match.ending !== 'bye' && (
          <>
            <MatchPills match={match} />
            <Text variant="small" tone="quiet">
              Best of {match.bestOf}
              {match.time ? ' · Time at the venue' : ''}
            </Text>
          </>
        )}
      </HeadlineCard>
      {marking && (
        <Button
          icon="create-outline"
          label="Mark this match"
          onPress={() =>
            void openConsole({
              ...marking,
              label: stageText(match),
              fixture: { kind: 'draw', id },
            }).catch(showError)
          }
        />
      )}
      <StreamButton match={match} />
      {liveUrl ? (
        <Button
          kind="outline"
          icon="pulse-outline"
          label="Follow rally by rally"
          onPress={() => openPath(liveUrl)}
        />
      ) : null}
      {PLAYER_KEYS.flatMap((side) => playerOn(match, side) ?? []).map((player) => (
        <PlayerRow key={player.id} player={player} />
      ))}
      {match.organises && match.ending !== 'bye' && <MatchCorrections match={match} />}
      <Button kind="link" label="See the draw" onPress={openDraw} />
    </>
  );
}

export default function DrawMatchPage({ route }: ScreenProps<'DrawMatchPage'>): ReactNode {
  const query = useDrawMatch(route.params.id);
  return (
    <Page onRefresh={query.refetch}>
      <Loaded query={query}>{(match) => <MatchView match={match} />}</Loaded>
    </Page>
  );
}
