import type { Area } from '../platform/area';

export const leaguesArea: Area = {};
