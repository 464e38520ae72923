import { dayWithWeekday, fullDay } from '@squash/core/tournaments/days';
import { lightFormat } from 'date-fns/lightFormat';

/** An instant as a day in the device's zone: "Sat 9 Jan". */
export const deviceDay = (instant: string | number): string =>
  dayWithWeekday(lightFormat(instant, 'yyyy-MM-dd'));

/** "Sat 9 Jan, 18:30". */
export const deviceTime = (instant: string | number): string =>
  `${deviceDay(instant)}, ${lightFormat(instant, 'HH:mm')}`;

/** "9 Jan 2027". */
export const deviceDate = (instant: string): string => fullDay(lightFormat(instant, 'yyyy-MM-dd'));
