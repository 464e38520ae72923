import { registerFixtureKind } from '../matches/fixtures';
import type { Area } from '../platform/area';
import { closeLapsedChallenges } from './challenges';
import { seedLadder } from './demo';
import { challengeFixture } from './fixture';
import { purgeLadderPlayer } from './membership';
import { ladderRoutes } from './routes';

export const laddersArea: Area = {
  routes: ladderRoutes,
  start: (context) => registerFixtureKind(context, 'challenge', challengeFixture),
  jobs: { closeLapsedChallenges },
  seedDemo: seedLadder,
  purgeUser: purgeLadderPlayer,
};
