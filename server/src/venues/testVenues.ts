import type { VenueFacts } from '@squash/core/venues/venue';

export const aVenue = (name: string, changes: Partial<VenueFacts> = {}): VenueFacts => ({
  name,
  type: 'club',
  city: 'Pune',
  countryCode: 'IN',
  lat: 18.52,
  lng: 73.85,
  courts: 2,
  address: null,
  source: null,
  licence: null,
  ...changes,
});
