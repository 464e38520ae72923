import type { Area } from '../platform/area';

export const videosArea: Area = {};
