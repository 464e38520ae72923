import type { Area } from '../platform/area';

export const laddersArea: Area = {};
