import type { PlayerAction } from '@squash/core/scoring/events';
import { PLAYER_KEYS, type PlayerNames } from '@squash/core/scoring/format';
import { whyNotAllowed } from '@squash/core/scoring/replay';
import { resultHeadline } from '@squash/core/scoring/resultText';
import { TIMER_PHASES, type TimerKind } from '@squash/core/scoring/timers';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { sharePath } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { correctPlayers, leaveUnfinished, setTimer } from '../../services/scoring/actions';
import { mayCorrectPlayers } from '../../services/scoring/marking';
import { namesOf, stateOf, type PhoneMatch } from '../../services/scoring/phoneMatch';
import { KEYS_HELP } from './consoleKeys';
import { PlayerFields } from './PlayerFields';
import { ScoreSheet } from './ScoreSheet';
import type { OnMark } from './useMarker';

const TOPICS = {
  players: { title: 'Correct the players', icon: 'people-outline' },
  conduct: { title: 'Conduct', icon: 'hand-left-outline' },
  injury: { title: 'Injury timer', icon: 'medkit-outline' },
  retirement: { title: 'Retirement', icon: 'exit-outline' },
  walkover: { title: 'Walkover', icon: 'walk-outline' },
  sheet: { title: 'Score sheet', icon: 'list-outline' },
} satisfies Record<string, { title: string; icon: IconName }>;
type Topic = keyof typeof TOPICS;

/** The questions of a topic, each answered with a player. */
const RULINGS: Partial<Record<Topic, [PlayerAction, string][]>> = {
  conduct: [
    ['conductWarning', 'Warning against'],
    ['conductStroke', 'Stroke against'],
    ['conductGame', 'Game against'],
    ['conductMatch', 'Match against'],
  ],
  retirement: [['retire', 'Who retires?']],
  walkover: [['walkover', 'Who did not turn up?']],
};

const INJURIES: TimerKind[] = ['selfInflictedInjury', 'bleeding', 'contributedInjury'];

function topicsFor(match: PhoneMatch): Topic[] {
  const state = stateOf(match);
  const offered: Record<Topic, boolean> = {
    players: mayCorrectPlayers(match),
    conduct: !state.winner,
    injury: !state.winner,
    retirement: !state.winner,
    walkover: !whyNotAllowed(state, 'walkoverA'),
    sheet: state.steps.length > 0,
  };
  return (Object.keys(TOPICS) as Topic[]).filter((topic) => offered[topic]);
}

interface RulingProps {
  action: PlayerAction;
  question: string;
  names: PlayerNames;
  onMark: OnMark;
}

function Ruling({ action, question, names, onMark }: RulingProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" tone="accent">
        {question}
      </Text>
      <Row>
        {PLAYER_KEYS.map((player) => (
          <Button
            key={player}
            grow
            kind="raised"
            label={names[player]}
            aria-label={`${question} ${names[player]}`}
            onPress={() => onMark({ outcome: `${action}${player}` })}
          />
        ))}
      </Row>
    </Column>
  );
}

interface ConsoleMenuProps {
  match: PhoneMatch;
  onMark: OnMark;
  onClose: () => void;
}

/** Everything that a marker needs only now and then. */
export function ConsoleMenu({ match, onMark, onClose }: ConsoleMenuProps): ReactNode {
  const [topic, setTopic] = useState<Topic | null>(null);
  const navigation = useAppNavigation();
  const { id } = match;
  const state = stateOf(match);
  const names = namesOf(match);
  const rulings = topic && RULINGS[topic];

  const rule: OnMark = (mark) => {
    onMark(mark);
    onClose();
  };
  const time = (kind: TimerKind): void => {
    setTimer(id, kind);
    onClose();
  };
  const leave = (): void => {
    leaveUnfinished(id);
    onClose();
    navigation.goBack();
  };

  return (
    <Sheet title={topic ? TOPICS[topic].title : 'Match menu'} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>
          {!topic && (
            <>
              {topicsFor(match).map((offered) => (
                <ListRow key={offered} {...TOPICS[offered]} onPress={() => setTopic(offered)} />
              ))}
              {match.receipt.status === 'live' && (
                <ListRow
                  icon="radio-outline"
                  title="Share the live score"
                  onPress={() => sharePath(resultHeadline(state, names), `/matches/${id}`)}
                />
              )}
              {!state.winner && (
                <ListRow
                  icon="pause-outline"
                  title="Leave unfinished"
                  detail="It stays on this phone, to resume later."
                  onPress={leave}
                />
              )}
              {Platform.OS === 'web' && (
                <Text variant="small" tone="quiet">
                  {KEYS_HELP}
                </Text>
              )}
            </>
          )}
          {rulings?.map(([action, question]) => (
            <Ruling key={action} action={action} question={question} names={names} onMark={rule} />
          ))}
          {rulings && (
            <Text variant="small" tone="quiet">
              Undo takes it back.
            </Text>
          )}
          {topic === 'injury' &&
            INJURIES.flatMap((kind) =>
              TIMER_PHASES[kind].map(({ label, minutes }) => (
                <ListRow
                  key={kind}
                  title={label}
                  detail={`${minutes} minutes`}
                  onPress={() => time(kind)}
                />
              )),
            )}
          {topic === 'players' && (
            <>
              <PlayerFields
                players={match.players}
                onChange={(players) => correctPlayers(id, players)}
              />
              <Button label="Done" onPress={onClose} />
            </>
          )}
          {topic === 'sheet' && <ScoreSheet state={state} names={names} />}
        </Column>
      </ScrollView>
    </Sheet>
  );
}
