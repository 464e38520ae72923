import type { Area } from '../platform/area';

export const newsArea: Area = {};
