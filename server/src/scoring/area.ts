import type { Area } from '../platform/area';

export const scoringArea: Area = {};
