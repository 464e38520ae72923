import type { Area } from '../platform/area';

export const drawsArea: Area = {};
