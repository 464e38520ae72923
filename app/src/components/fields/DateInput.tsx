import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Surface } from '../../theme/surface';
import { colors } from '../../theme/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { dateInWords, toDateValue, type DateInputProps } from './dateValue';
import { Chooser } from './Field';

export function DateInput({ label, mode, value, onChange, invalid }: DateInputProps): ReactNode {
  const [draft, setDraft] = useState<Date | null>(null);
  const choose = (date: Date): void => onChange(toDateValue(date, mode));

  function open(): void {
    const start = value ? parseISO(value) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    // Android has one dialog for the day and another for the time.
    const askTime = (day: Date): void =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_, moment) => choose(moment),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      onValueChange: (_, day) => (mode === 'date' ? choose(day) : askTime(day)),
    });
  }

  return (
    <>
      <Chooser
        label={label}
        text={value && dateInWords(value, mode)}
        placeholder="Choose a date"
        icon="calendar-outline"
        invalid={invalid}
        onPress={open}
        onClear={() => onChange(null)}
      />
      {draft && (
        <Surface value="light">
          <Sheet title={label} onClose={() => setDraft(null)}>
            <DateTimePicker
              mode={mode}
              display="inline"
              themeVariant="light"
              accentColor={colors.bar}
              value={draft}
              onValueChange={(_, date) => setDraft(date)}
            />
            <Button
              label="Done"
              onPress={() => {
                choose(draft);
                setDraft(null);
              }}
            />
          </Sheet>
        </Surface>
      )}
    </>
  );
}
