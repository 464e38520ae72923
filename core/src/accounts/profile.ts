import { z } from 'zod';
import { alertKind } from '../alerts/api';
import { countryCode, instant, mediaPath, optionalText, requiredText, uuid } from '../api/fields';
import { CATEGORIES, category } from '../categories/categories';
import { clubSummary } from '../venues/api';

export const MAX_HOME_CLUBS = 3;
export const TOO_MANY_HOME_CLUBS = `Up to ${MAX_HOME_CLUBS} home clubs`;
export const STARTING_RATING = 1500;

export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced', 'pro'] as const;
export const skillLevel = z.enum(SKILL_LEVELS, 'Choose a skill level');
export type SkillLevel = z.output<typeof skillLevel>;

/** What a person edits about themselves. An empty phone or federation ID clears it. */
export const profileFields = z.object({
  name: requiredText('Name', 80),
  photoUrl: mediaPath.nullable(),
  city: requiredText('City', 100),
  countryCode,
  phone: optionalText('Phone', 30)
    .regex(/^(\+?[\d\s().-]{6,})?$/, 'Give a phone number such as +91 98765 43210')
    .nullable(),
  homeClubIds: z.array(uuid).max(MAX_HOME_CLUBS, TOO_MANY_HOME_CLUBS),
  level: skillLevel,
  federationId: optionalText('Federation ID', 40).toUpperCase().nullable(),
  categories: z.array(category).max(CATEGORIES.length),
  under18: z.boolean(),
  hidden: z.boolean(),
  mutedAlertKinds: z.array(alertKind).max(50),
});
export const profileChanges = profileFields.partial();
export type ProfileChanges = z.output<typeof profileChanges>;

/** The only shape with a person's own e-mail address and settings. */
export const ownProfile = z.object({
  id: uuid,
  email: z.string(),
  /** False until the name and city are set. */
  complete: z.boolean(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  city: z.string(),
  countryCode: z.string(),
  timeZone: z.string(),
  phone: z.string().nullable(),
  homeClubIds: z.array(uuid),
  homeClubs: z.array(clubSummary),
  level: skillLevel,
  federationId: z.string().nullable(),
  federationVerified: z.boolean(),
  categories: z.array(category),
  under18: z.boolean(),
  hidden: z.boolean(),
  mutedAlertKinds: z.array(alertKind),
  isCoach: z.boolean(),
  role: z.enum(['player', 'admin']),
  rating: z.number(),
  sample: z.boolean(),
  createdAt: instant,
});
export type OwnProfile = z.output<typeof ownProfile>;

/** A player as any signed-in person may see them in a list. */
export const playerSummary = z.object({
  id: uuid,
  name: z.string(),
  photoUrl: z.string().nullable(),
  isCoach: z.boolean(),
  sample: z.boolean(),
});
export type PlayerSummary = z.output<typeof playerSummary>;
