import type { Area } from '../platform/area';

export const rankingsArea: Area = {};
