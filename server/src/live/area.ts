import type { Area } from '../platform/area';

export const liveArea: Area = {};
