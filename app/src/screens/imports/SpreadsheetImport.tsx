import { IMPORT_KIND_FACTS, type ImportKind } from '@squash/core/imports/kinds';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@squash/core/imports/limits';
import { HOME_COUNTRY } from '@squash/core/places/countries';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { CountryField } from '../../components/fields/CountryField';
import { useZodForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { optionsFrom } from '../../components/option';
import { Text } from '../../components/Text';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { previewImport, useImportKinds } from '../../services/imports';
import { FileField } from './FileField';
import { importForm, requestFrom, type ImportFormValues } from './importForm';
import { TournamentField } from './TournamentField';

interface ImportFormProps {
  offered: { kind: ImportKind; columns: string[] }[];
  preset: ScreenProps<'SpreadsheetImport'>['route']['params'];
}

const SOURCES = optionsFrom({ file: 'A file', paste: 'Pasted cells' });
const FORMATS = `CSV, TSV, XLSX or JSON, up to ${MAX_IMPORT_MEGABYTES} MB and ${MAX_IMPORT_ROWS.toLocaleString('en')} rows.`;

function ImportForm({ offered, preset }: ImportFormProps): ReactNode {
  const navigation = useAppNavigation();
  const form = useZodForm(importForm, {
    kind: offered.find(({ kind }) => kind === preset?.kind)?.kind ?? 'calendar',
    source: 'file',
    file: null,
    pasted: '',
    tournamentId: preset?.tournamentId ?? '',
    country: HOME_COUNTRY,
    year: '',
    month: '',
  });
  const { control } = form;
  const [kind, source] = useWatch({ control, name: ['kind', 'source'] });
  const { description, options } = IMPORT_KIND_FACTS[kind];

  async function preview(values: ImportFormValues): Promise<void> {
    await previewImport(requestFrom(values));
    navigation.navigate('ImportReview');
  }

  return (
    <FormPage form={form} submitLabel="Preview" onSubmit={preview}>
      <ChoiceField
        control={control}
        name="kind"
        label="What to import"
        hint={description}
        options={offered.map(({ kind }) => ({ value: kind, label: IMPORT_KIND_FACTS[kind].label }))}
      />
      {options.includes('tournamentId') && <TournamentField control={control} />}
      <ChoiceField control={control} name="source" label="From" options={SOURCES} />
      {source === 'file' ? (
        <FileField control={control} label="File" hint={FORMATS} />
      ) : (
        <TextField
          control={control}
          name="pasted"
          label="Cells"
          hint="Copy them from your spreadsheet, with the header row."
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.cells}
        />
      )}
      {options.includes('country') && (
        <CountryField
          control={control}
          name="country"
          label="Country"
          hint="For rows that give none."
        />
      )}
      {options.includes('year') && (
        <TextField
          control={control}
          name="year"
          label="Year (optional)"
          hint="The year of the first row, if the file leaves years out."
          inputMode="numeric"
          maxLength={4}
        />
      )}
      {options.includes('month') && (
        <TextField
          control={control}
          name="month"
          label="Month (optional)"
          hint="As YYYY-MM, if the file has no month column."
          keyboardType="numbers-and-punctuation"
          maxLength={7}
        />
      )}
      <Card>
        <Text variant="label">Columns that are read</Text>
        <Text variant="small" tone="quiet">
          {offered.find((one) => one.kind === kind)?.columns.join(', ')}. You need not have them
          all, and their usual other names work too. Nothing is saved until you have seen the
          preview.
        </Text>
      </Card>
    </FormPage>
  );
}

export default function SpreadsheetImport({ route }: ScreenProps<'SpreadsheetImport'>): ReactNode {
  const kinds = useImportKinds();
  const { params } = route;
  const key = `${params?.kind}/${params?.tournamentId}`;
  return (
    <WhenLoaded surface="light" query={kinds}>
      {({ items }) => <ImportForm key={key} offered={items} preset={params} />}
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({ cells: { height: 180 } });
