import type VenueMap from './VenueMap';

/** The map's library and outlines are loaded only by those who open a map. */
export const loadVenueMap = (): Promise<{ default: typeof VenueMap }> => import('./VenueMap');
