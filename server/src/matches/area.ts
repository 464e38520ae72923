import type { Area } from '../platform/area';

export const matchesArea: Area = {};
