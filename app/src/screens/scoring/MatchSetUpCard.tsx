import { PLAYER_KEYS } from '@squash/core/scoring/format';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Fact } from '../../components/Fact';
import { MATCH_LENGTHS } from '../../components/matchLengths';
import { optionsFrom, type Option } from '../../components/option';
import { Text } from '../../components/Text';
import type { MatchSetUp } from '../../services/scoring/phoneMatch';
import { PlayerFields } from './PlayerFields';

const NEXT_SERVERS = optionsFrom({ loser: 'Loser', winner: 'Winner (World Squash)' });

interface ChoiceProps<Value extends string | number> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  return <Fact label={props.label} value={<Chips wrap {...props} />} />;
}

interface MatchSetUpCardProps {
  setUp: MatchSetUp;
  onChange: (change: Partial<MatchSetUp>) => void;
}

/** Every choice has a default, so none of it stands between the marker and the first rally. */
export function MatchSetUpCard({ setUp, onChange }: MatchSetUpCardProps): ReactNode {
  const { players, format, firstServer } = setUp;
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        New match
      </Text>
      <PlayerFields players={players} onChange={(chosen) => onChange({ players: chosen })} />
      <Choice
        label="Serves first"
        options={PLAYER_KEYS.map((value) => ({ value, label: players[value].name }))}
        value={firstServer}
        onChange={(chosen) => onChange({ firstServer: chosen })}
      />
      <Choice
        label="Games"
        options={MATCH_LENGTHS}
        value={format.bestOf}
        onChange={(bestOf) => onChange({ format: { ...format, bestOf } })}
      />
      <Choice
        label="Serves first in the next game"
        options={NEXT_SERVERS}
        value={format.nextGameServer}
        onChange={(nextGameServer) => onChange({ format: { ...format, nextGameServer } })}
      />
    </Card>
  );
}
