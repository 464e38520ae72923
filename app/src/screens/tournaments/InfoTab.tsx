import { describeChange, factText } from '@squash/core/tournaments/changes';
import { daySpanWithWeekdays } from '@squash/core/tournaments/days';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { deviceDate } from '../../components/deviceTime';
import { Fact } from '../../components/Fact';
import { Section } from '../../components/layout';
import { openLink } from '../../components/links';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { reloadTournament } from '../../services/tournaments';
import { space } from '../../theme/theme';
import { NOT_ANNOUNCED } from './place';
import type { TournamentTabProps } from './tabs';

const dayInFull = (day: string): string => daySpanWithWeekdays(day, day);

export default function InfoTab({ tournament, changes, header }: TournamentTabProps): ReactNode {
  const { id, source, entryOpen, entryClose, entryUrl, updatedAt } = tournament;
  const { user } = useSession();
  const navigation = useAppNavigation();
  const isFederation = source === 'federation';
  const link = entryUrl && (
    <Button
      kind="link"
      icon="open-outline"
      label={new URL(entryUrl).hostname}
      onPress={() => openLink(entryUrl)}
      style={styles.link}
    />
  );
  return (
    <Page onRefresh={reloadTournament}>
      {header}
      <Card style={styles.facts}>
        <Fact label="Categories" value={factText(tournament, 'categories') ?? NOT_ANNOUNCED} />
        {entryOpen ? <Fact label="Entries open" value={dayInFull(entryOpen)} /> : null}
        <Fact label="Entry deadline" value={entryClose ? dayInFull(entryClose) : NOT_ANNOUNCED} />
        <Fact label="Entry fee" value={tournament.fee ?? NOT_ANNOUNCED} />
        {isFederation && (
          <Fact label="Level" value={factText(tournament, 'level') ?? NOT_ANNOUNCED} />
        )}
        {(isFederation || link) && <Fact label="Entry page" value={link || NOT_ANNOUNCED} />}
      </Card>
      {changes.length > 0 && (
        <Section title="What changed">
          <Card style={styles.facts}>
            {changes.map((change) => (
              <Fact
                key={`${change.at} ${change.field} ${change.to}`}
                label={`Changed ${deviceDate(change.at)}`}
                value={describeChange(change)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Text variant="small" tone="quiet">
        Last updated {deviceDate(updatedAt)}, {lightFormat(updatedAt, 'HH:mm')}
      </Text>
      {user?.role === 'admin' && isFederation && (
        <Button
          kind="outline"
          icon="create-outline"
          label="Edit or cancel"
          onPress={() => navigation.navigate('EditTournament', { id })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.md },
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});
