import type { Area } from '../platform/area';

export const tournamentsArea: Area = {};
