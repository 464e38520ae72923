import { lightFormat } from 'date-fns/lightFormat';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Surface, usePalette } from '../../theme/surface';
import { useInputLook } from '../TextBox';
import type { DateInputProps } from './dateValue';

/** The browser's own date control. */
export function DateInput({ label, mode, value, onChange, invalid }: DateInputProps): ReactNode {
  const { text } = usePalette();
  const colorScheme = useContext(Surface) === 'dark' ? 'dark' : 'light';
  const timed = mode === 'datetime';
  const shown = value && timed ? lightFormat(new Date(value), "yyyy-MM-dd'T'HH:mm") : value;
  return (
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
          font: '16px system-ui, sans-serif',
          color: text,
          colorScheme,
        }}
      />
    </View>
  );
}
