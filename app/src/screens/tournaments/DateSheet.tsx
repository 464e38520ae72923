import { calendarFilter } from '@squash/core/tournaments/api';
import { ANY_TIME, type When } from '@squash/core/tournaments/choices';
import { DATE_PRESETS, PRESET_LABELS, presetRange } from '@squash/core/tournaments/datePresets';
import { daySpan } from '@squash/core/tournaments/days';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DateInput } from '../../components/fields/DateInput';
import { Field } from '../../components/fields/Field';
import type { Option } from '../../components/option';
import { OptionSheet } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { useCalendar, useOptionCounts, usePastCount } from '../../services/tournamentsCalendar';
import { space } from '../../theme/theme';
import type { FilterSheetProps } from './FilterSheets';
import { tournamentCount } from './NothingFound';

function RangeSheet({ calendar, choose, onClose }: FilterSheetProps): ReactNode {
  const [from, setFrom] = useState<string | null | undefined>(calendar.choices.from);
  const [to, setTo] = useState<string | null | undefined>(calendar.choices.to);
  const range = { when: 'range', from: from ?? undefined, to: to ?? undefined } as const;
  const problem = calendarFilter.safeParse(range).error?.issues[0]?.message;
  const change = problem || (!from && !to) ? ANY_TIME : range;
  const { total } = useCalendar({ ...calendar.choices, ...change });
  return (
    <Sheet title="Choose dates" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.fields} keyboardShouldPersistTaps="handled">
        <Field label="From">
          <DateInput label="From" mode="date" value={from} onChange={setFrom} />
        </Field>
        <Field
          label="To"
          error={problem}
          hint="A tournament shows if any of its days falls in the range."
        >
          <DateInput
            label="To"
            mode="date"
            value={to}
            onChange={setTo}
            invalid={Boolean(problem)}
          />
        </Field>
      </ScrollView>
      <Button
        label={
          total === undefined || problem ? 'Show tournaments' : `Show ${tournamentCount(total)}`
        }
        disabled={Boolean(problem)}
        onPress={() => {
          choose(change);
          onClose();
        }}
      />
    </Sheet>
  );
}

export function DateSheet(props: FilterSheetProps): ReactNode {
  const { calendar, choose, onClose } = props;
  const { when, from, to } = calendar.choices;
  const counts = useOptionCounts(calendar)?.dates;
  const pastCount = usePastCount(calendar);
  const [choosingRange, setChoosingRange] = useState(false);
  if (choosingRange) return <RangeSheet {...props} />;

  const options: Option<When>[] = [
    { value: 'any', label: 'Any date', count: counts?.any },
    ...DATE_PRESETS.map((value) => {
      const range = presetRange(value, calendar.season.today);
      const detail = daySpan(range.from, range.to);
      return { value, label: PRESET_LABELS[value], detail, count: counts?.[value] };
    }),
    { value: 'past', label: 'Past events', count: pastCount },
  ];
  return (
    <OptionSheet
      title="Date"
      options={options}
      selected={[when]}
      footer={
        <Button
          kind={from || to ? 'primary' : 'outline'}
          icon="calendar-outline"
          label="Choose dates"
          onPress={() => setChoosingRange(true)}
        />
      }
      onPick={(picked) => choose({ ...ANY_TIME, when: picked })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingBottom: space.sm },
});
