import type { ReportLine, SectionName } from '@squash/core/imports/report';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Pill, type PillTone } from '../../components/Pill';
import { Text } from '../../components/Text';
import { space } from '../../theme/theme';

const TONES: Record<SectionName, PillTone> = {
  problems: 'live',
  warnings: 'warning',
  updated: 'accent',
  created: 'good',
  unchanged: 'plain',
  passedOver: 'muted',
};

export function ReportRow({
  line,
  section,
}: {
  line: ReportLine;
  section: SectionName;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.top}>
        <Pill mono label={`Row ${line.row}`} tone={TONES[section]} />
        <Column grow gap="xs">
          {line.title ? <Text variant="strong">{line.title}</Text> : null}
          <Text tone={line.title ? 'quiet' : 'text'}>{line.text}</Text>
          {line.changes.map(({ label, from, to }) => (
            <Text key={label} aria-label={`${label}: was ${from}, now ${to}`}>
              <Text variant="label" tone="accent">{`${label}: `}</Text>
              <Text tone="quiet" style={styles.old}>
                {from}
              </Text>
              {` → ${to}`}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  top: { alignItems: 'flex-start' },
  old: { textDecorationLine: 'line-through' },
});
