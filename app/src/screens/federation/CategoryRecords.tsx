import { categoryLabel } from '@squash/core/categories/categories';
import { monthLabel, pointsLabel, type CategoryRecord } from '@squash/core/federation/records';
import { shortMonth } from '@squash/core/tournaments/days';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';

function CategoryCard({ record }: { record: CategoryRecord }): ReactNode {
  const [latest, ...earlier] = record.ranks;
  const titles = record.titles.map(({ tournamentName, year }) => `${year} · ${tournamentName}`);
  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong">{categoryLabel(record.category)}</Text>
        {latest && <Pill mono tone="accent" label={`No. ${latest.rank}`} />}
      </Row>
      {latest && (
        <Text variant="small" tone="quiet">
          {monthLabel(latest.month)}
          {latest.points !== null && ` · ${pointsLabel(latest.points)}`}
        </Text>
      )}
      {earlier.length > 0 && (
        <Fact
          label="Earlier ranks"
          value={
            <Row wrap gap="xs">
              {earlier.map(({ month, rank }) => (
                <Pill key={month} label={`${shortMonth(month)} ${month.slice(0, 4)}: ${rank}`} />
              ))}
            </Row>
          }
        />
      )}
      {titles.length > 0 && <Fact label="Titles" value={titles.join('\n')} />}
    </Card>
  );
}

export function CategoryRecords({ records }: { records: CategoryRecord[] }): ReactNode {
  if (records.length === 0) return <Text tone="quiet">No federation rank or title yet.</Text>;
  return records.map((record) => <CategoryCard key={record.category} record={record} />);
}
