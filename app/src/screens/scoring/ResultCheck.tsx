import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { correctPlayers, finaliseMatch } from '../../services/scoring/actions';
import { mayCorrectPlayers } from '../../services/scoring/marking';
import type { PhoneMatch } from '../../services/scoring/phoneMatch';
import { PlayerFields } from './PlayerFields';
import { ResultCard } from './ResultCard';

/** The last look before a result is final. */
export function ResultCheck({
  match,
  onClose,
}: {
  match: PhoneMatch;
  onClose: () => void;
}): ReactNode {
  const { id, players } = match;
  const withGuest = !match.fixture && !(players.A.userId && players.B.userId);
  return (
    <Sheet title="Check the result" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md">
          <ResultCard match={match} />
          {mayCorrectPlayers(match) && (
            <PlayerFields
              players={players}
              onChange={(corrected) => correctPlayers(id, corrected)}
            />
          )}
          <Text variant="small" tone="quiet">
            Once confirmed, the score and players cannot be changed here.
            {withGuest && ' A match with a guest moves no rating.'}
          </Text>
        </Column>
      </ScrollView>
      {/* Confirm lies away from the console's Finalise, so a double tap cannot skip the check. */}
      <Button label="Confirm result" onPress={() => finaliseMatch(id)} />
      <Button kind="outline" label="Back to the console" onPress={onClose} />
    </Sheet>
  );
}
