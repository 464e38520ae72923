import { dayWithWeekday } from '@squash/core/tournaments/days';
import { lightFormat } from 'date-fns/lightFormat';

/** An instant as a day in the device's zone: "Sat 9 Jan". */
export const deviceDay = (instant: string): string =>
  dayWithWeekday(lightFormat(instant, 'yyyy-MM-dd'));

/** "Sat 9 Jan, 18:30". */
export const deviceTime = (instant: string): string =>
  `${deviceDay(instant)}, ${lightFormat(instant, 'HH:mm')}`;
