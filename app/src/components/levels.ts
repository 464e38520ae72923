import type { SkillLevel } from '@squash/core/accounts/profile';
import { optionsFrom } from './option';

export const LEVEL_LABELS: Record<SkillLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  pro: 'Pro',
};

export const LEVEL_OPTIONS = optionsFrom(LEVEL_LABELS);
