import type { FederationPlayer } from '@squash/core/federation/records';
import { openPath } from '../../navigation/navigate';

export const playerLine = (
  { federationId, sample }: FederationPlayer,
  lead?: string | null,
): string => [lead, federationId, sample && 'Sample'].filter(Boolean).join(' · ');

export const openFederationPlayer = ({ id }: FederationPlayer): void =>
  openPath(`/federation/players/${id}`);
