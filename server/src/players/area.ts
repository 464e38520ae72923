import type { Area } from '../platform/area';

export const playersArea: Area = {};
