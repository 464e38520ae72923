import { REPORT_REASONS, type PlayerReport, type ReportQuery } from '@squash/core/players/safety';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { deviceTime } from '../../components/deviceTime';
import { optionsFrom } from '../../components/option';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useReports, useSetReportHandled } from '../../services/players';
import { PlayerLink } from './PlayerLink';

const STATUSES = optionsFrom({ open: 'Open', handled: 'Handled' });

function ReportCard({ report }: { report: PlayerReport }): ReactNode {
  const { id, player, reporter, reason, details, createdAt, handledAt } = report;
  const { mutate, isPending } = useSetReportHandled();
  const body = { handled: handledAt === null };
  return (
    <Card>
      <Pill tone="warning" label={REPORT_REASONS[reason]} />
      <PlayerLink player={player} detail="Was reported" />
      {details ? <Text selectable>“{details}”</Text> : null}
      <PlayerLink player={reporter} detail={`Sent the report on ${deviceTime(createdAt)}`} />
      <Button
        kind="raised"
        label={handledAt ? 'Open again' : 'Mark handled'}
        busy={isPending}
        onPress={() => mutate({ params: { id }, body }, { onError: showError })}
      />
    </Card>
  );
}

export default function PlayerReports(): ReactNode {
  const [status, setStatus] = useState<ReportQuery['status']>('open');
  return (
    <PagedList
      query={useReports(status)}
      header={<TabStrip options={STATUSES} value={status} onChange={setStatus} />}
      renderItem={(report) => <ReportCard report={report} />}
      empty={{
        icon: 'shield-checkmark-outline',
        title: `No ${status} reports`,
        message: 'Players send reports from each other’s pages.',
      }}
    />
  );
}
