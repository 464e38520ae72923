import type { Area } from '../platform/area';
import { calendarImporter } from './calendar/importer';
import { registerImporter } from './importers';
import { importRoutes } from './routes';

export const importsArea: Area = {
  routes: importRoutes,
  start: (context) => registerImporter(context, calendarImporter),
};
