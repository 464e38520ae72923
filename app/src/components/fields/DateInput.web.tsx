import { lightFormat } from 'date-fns/lightFormat';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Surface, usePalette } from '../../theme/surface';
import { fonts } from '../../theme/theme';
import { Column } from '../layout';
import { Text } from '../Text';
import { useInputLook } from '../TextBox';
import { dateInWords, type DateInputProps } from './dateValue';

/** The browser's own control. It may put the month or the day first, so words say which is meant. */
export function DateInput({ label, mode, value, onChange, invalid }: DateInputProps): ReactNode {
  const { text } = usePalette();
  const colorScheme = useContext(Surface) === 'dark' ? 'dark' : 'light';
  const timed = mode === 'datetime';
  const shown = value && timed ? lightFormat(new Date(value), "yyyy-MM-dd'T'HH:mm") : value;
  return (
    <Column gap="xs">
      <View style={useInputLook(invalid)}>
        <input
          type={timed ? 'datetime-local' : 'date'}
          aria-label={label}
          aria-invalid={invalid}
          // Without a limit the year takes six digits.
          max={timed ? '9999-12-31T23:59' : '9999-12-31'}
          value={shown ?? ''}
          onChange={({ target }) =>
            onChange(
              target.value && timed ? new Date(target.value).toISOString() : target.value || null,
            )
          }
          style={{
            height: 46,
            minWidth: 0,
            padding: 0,
            border: 0,
            background: 'none',
            fontSize: 16,
            fontFamily: fonts.browser,
            color: text,
            colorScheme,
          }}
        />
      </View>
      {value ? (
        <Text variant="label" tone="accent">
          {dateInWords(value, mode)}
        </Text>
      ) : null}
    </Column>
  );
}
