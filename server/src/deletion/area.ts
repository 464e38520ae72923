import type { Area } from '../platform/area';

export const deletionArea: Area = {};
