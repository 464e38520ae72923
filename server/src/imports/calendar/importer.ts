import { federationTournaments } from '../../tournaments/lookup';
import { changeCalendar, saveTournaments } from '../../tournaments/save';
import type { Importer } from '../importers';
import { calendarColumns, type CalendarField } from './columns';
import { planCalendar } from './plan';
import { readCalendar } from './readCalendar';

export const calendarImporter: Importer<CalendarField> = {
  kind: 'calendar',
  columns: calendarColumns,
  async plan(context, { table, options, findings }) {
    const calendar = await readCalendar(table, options, findings);
    // A commit holds the calendar's lock from this read on, so no edit by hand slips between.
    const stored = await (options.commit
      ? changeCalendar(context, federationTournaments)
      : federationTournaments(context));
    const saves = planCalendar(
      calendar,
      stored.filter(({ sample }) => !sample),
      findings,
    );
    return () => saveTournaments(context, saves);
  },
};
