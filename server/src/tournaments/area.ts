import type { Area, Job } from '../platform/area';
import { followCalendar, refreshCalendar } from './calendarCopy';
import { seedSeason } from './demo';
import { announceMilestones } from './milestones';
import { sendDueReminders } from './reminders';
import { tournamentRoutes } from './routes';
import { changeCalendar } from './save';
import { purgeWatches } from './watchList';

/** Holds off edits and catches up first, so that nobody hears of an event just cancelled elsewhere. */
const onCurrentCalendar =
  (job: Job): Job =>
  (context) =>
    changeCalendar(context, async (context) => {
      await refreshCalendar(context);
      await job(context);
    });

export const tournamentsArea: Area = {
  start: followCalendar,
  routes: tournamentRoutes,
  jobs: {
    tournamentMilestones: onCurrentCalendar(announceMilestones),
    deadlineReminders: onCurrentCalendar(sendDueReminders),
  },
  seedDemo: seedSeason,
  purgeUser: purgeWatches,
};
