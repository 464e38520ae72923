import { daySpanWithWeekdays } from '@squash/core/tournaments/days';
import { lightFormat } from 'date-fns/lightFormat';

export interface DateInputProps {
  label: string;
  /** A `date` is `YYYY-MM-DD`. A `datetime` is an ISO instant, shown in the device's zone. */
  mode: 'date' | 'datetime';
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  invalid?: boolean;
}

export const toDateValue = (date: Date, mode: DateInputProps['mode']): string =>
  mode === 'date' ? lightFormat(date, 'yyyy-MM-dd') : date.toISOString();

/** "Wed 6 Jan 2027", or "Wed 6 Jan 2027, 19:30". */
export function dateInWords(value: string, mode: DateInputProps['mode']): string {
  if (mode === 'date') return daySpanWithWeekdays(value, value);
  return `${dateInWords(toDateValue(new Date(value), 'date'), 'date')}, ${lightFormat(value, 'HH:mm')}`;
}
