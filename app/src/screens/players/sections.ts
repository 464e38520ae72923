import type { PlayerProfile } from '@squash/core/players/api';
import type { LazyPart } from '../../navigation/areaRoutes';

export interface PlayerSectionProps {
  player: PlayerProfile;
}

/** The parts of a player's page above the home clubs, in order. One with nothing to show returns null. */
export const PLAYER_SECTIONS: LazyPart<PlayerSectionProps>[] = [
  { access: 'user', load: () => import('./RecordAgainst') },
  { access: 'user', load: () => import('../federation/VerifiedRecord') },
  { access: 'staff', load: () => import('../venues/CoachBadgeSwitch') },
];
