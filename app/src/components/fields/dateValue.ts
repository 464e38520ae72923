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
