import { IMPORT_KIND_FACTS } from '@squash/core/imports/kinds';
import { reportSections, reportTotals, type SectionName } from '@squash/core/imports/report';
import { counted } from '@squash/core/wording/counted';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useStore } from '../../api/store';
import { Button } from '../../components/Button';
import { HeadlineCard } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Column } from '../../components/layout';
import { Page } from '../../components/Page';
import { useListSpacing } from '../../components/listSpacing';
import { PageFrame } from '../../components/pageFrame';
import { EmptyState, ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import { importInReview, useCommitImport, type ReviewedImport } from '../../services/imports';
import { ReportRow } from './ReportRow';

function NextStep({ request, report }: ReviewedImport): ReactNode {
  const navigation = useAppNavigation();
  const commit = useCommitImport();
  const toSave = report.created + report.updated;
  const { tournamentId } = request.options;

  if (!report.committed && toSave > 0) {
    return (
      <>
        <ErrorText error={commit.error} />
        <Button
          label={`Import ${counted(toSave, 'row')}`}
          busy={commit.isPending}
          onPress={() => commit.mutate(request)}
        />
      </>
    );
  }
  return (
    <>
      {report.committed && request.kind === 'calendar' && (
        <Button label="Open the calendar" onPress={() => openPath('/tournaments')} />
      )}
      {report.committed && tournamentId ? (
        <Button
          label="Open the tournament"
          onPress={() => openPath(`/tournaments/${tournamentId}`)}
        />
      ) : null}
      <Button kind="outline" label="Import another file" onPress={() => navigation.goBack()} />
    </>
  );
}

function headlineOf({ committed, created, updated }: ReviewedImport['report']): string {
  if (committed) return 'Imported';
  return created + updated > 0 ? 'Not saved yet' : 'Nothing to save';
}

function Report({ request, report }: ReviewedImport): ReactNode {
  const spacing = useListSpacing();
  const sections = useMemo(() => reportSections(report), [report]);
  const [chosen, choose] = useState<SectionName>();
  const section = sections.find(({ name }) => name === chosen) ?? sections[0];

  const header = (
    <Column gap="md">
      <HeadlineCard overline={IMPORT_KIND_FACTS[request.kind].label} title={headlineOf(report)}>
        <Text tone="quiet">{request.file.name}</Text>
        <Text role="status" variant="strong">
          {reportTotals(report).replace(/(\d) /g, '$1\u00a0')}
        </Text>
        {report.unreadColumns.length > 0 && (
          <Text variant="small" tone="quiet">
            Columns not read: {report.unreadColumns.join(', ')}
          </Text>
        )}
      </HeadlineCard>
      <Chips
        wrap
        label="Rows to show"
        options={sections.map(({ name, label, count }) => ({ value: name, label, count }))}
        value={section?.name}
        onChange={choose}
      />
      <Text variant="small" tone="quiet">
        {section?.explanation ?? 'The file has no rows to import.'}
      </Text>
    </Column>
  );

  return (
    <PageFrame footer={<NextStep request={request} report={report} />}>
      <FlatList
        data={section?.lines}
        keyExtractor={(_, index) => `${section?.name}/${index}`}
        renderItem={({ item }) => <ReportRow line={item} section={section?.name ?? 'created'} />}
        ListHeaderComponent={header}
        {...spacing}
      />
    </PageFrame>
  );
}

export default function ImportReview(): ReactNode {
  const navigation = useAppNavigation();
  const reviewed = useStore(importInReview);
  useEffect(() => () => importInReview.set(null), []);
  if (reviewed) return <Report {...reviewed} />;
  return (
    <Page>
      <EmptyState
        icon="document-outline"
        title="No file is open"
        message="Choose a file or paste cells to see what they would change."
        action={{ label: 'Choose a file', onPress: () => navigation.popTo('SpreadsheetImport') }}
      />
    </Page>
  );
}
