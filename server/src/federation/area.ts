import type { Area } from '../platform/area';

export const federationArea: Area = {};
