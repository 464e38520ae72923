import { fullDay } from '@squash/core/tournaments/days';
import { lightFormat } from 'date-fns/lightFormat';

/** An instant as a day in the device's zone, with its year. */
export const deviceDate = (instant: string): string => fullDay(lightFormat(instant, 'yyyy-MM-dd'));
