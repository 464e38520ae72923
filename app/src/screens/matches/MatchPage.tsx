import { playerNamesOf, type Match } from '@squash/core/matches/match';
import { gamesText, resultHeadline } from '@squash/core/scoring/resultText';
import { fullDay } from '@squash/core/tournaments/days';
import { type ReactNode } from 'react';
import { HeadlineCard } from '../../components/Card';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { useShareButton } from '../../components/useShareButton';
import type { ScreenProps } from '../../navigation/params';
import { reloadMatch, useWatchedMatch } from '../../services/matches';
import { useNow } from '../scoring/useNow';
import { LiveBoard } from './LiveBoard';
import { MatchActions } from './MatchActions';
import { MatchFacts } from './MatchFacts';
import { MatchLog } from './MatchLog';
import { statusNote } from './matchWording';
import { DisputeCards } from './DisputeCards';
import { StatusPills } from './StatusPills';

const DELAYED_AFTER_MS = 5 * 60_000;

/** Either the marker or the viewer may be the one without a signal. */
function DelayPill({ lastEventAt }: { lastEventAt: string }): ReactNode {
  const delayed = useNow() - Date.parse(lastEventAt) > DELAYED_AFTER_MS;
  return delayed && <Pill tone="warning" label="Live scores delayed" />;
}

function Headline({ match, lastEventAt }: { match: Match; lastEventAt?: string }): ReactNode {
  const scores = gamesText(match);
  const note = statusNote(match);
  return (
    <HeadlineCard
      overline={fullDay(match.date)}
      title={keepScoresWhole(resultHeadline(match, playerNamesOf(match)))}
    >
      {scores ? <Text variant="mono">{keepScoresWhole(scores)}</Text> : null}
      <StatusPills match={match}>
        {match.status === 'live' && lastEventAt ? <DelayPill lastEventAt={lastEventAt} /> : null}
      </StatusPills>
      {note && <Text tone="quiet">{note}</Text>}
    </HeadlineCard>
  );
}

export default function MatchPage({ route }: ScreenProps<'MatchPage'>): ReactNode {
  const { id } = route.params;
  const { match: query, log } = useWatchedMatch(id);
  useShareButton(query.data && 'Squash match', `/matches/${id}`);
  return (
    <Page onRefresh={reloadMatch}>
      <Loaded query={query}>
        {(match) => (
          <>
            <Headline match={match} lastEventAt={log.data?.items.at(-1)?.at} />
            {match.status === 'live' && !match.winner && <LiveBoard match={match} />}
            <DisputeCards match={match} />
            <MatchActions match={match} />
            <MatchFacts match={match} />
            {match.eventCount > 0 && (
              <Loaded query={log} skeletonRows={1}>
                {({ items }) => <MatchLog match={match} events={items} />}
              </Loaded>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
