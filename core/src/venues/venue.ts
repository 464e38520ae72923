import { z } from 'zod';
import { countryCode, optionalText, requiredText, uuid } from '../api/fields';
import { countryName } from '../places/countries';
import { counted } from '../wording/counted';

export const CLUB_TYPES = ['club', 'society', 'school', 'academy', 'public'] as const;
export const clubType = z.enum(CLUB_TYPES, `Choose a type: ${CLUB_TYPES.join(', ')}`);
export type ClubType = z.output<typeof clubType>;

export const CLUB_TYPE_LABELS: Record<ClubType, string> = {
  club: 'Club',
  society: 'Society',
  school: 'School',
  academy: 'Academy',
  public: 'Public venue',
};

export const club = z.object({
  id: uuid,
  name: z.string(),
  type: clubType.nullable(),
  city: z.string().nullable(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  courts: z.number().nullable(),
  address: z.string().nullable(),
  sample: z.boolean(),
});
export type Club = z.output<typeof club>;

export const creditedClub = club.extend({
  source: z.string().nullable(),
  licence: z.string().nullable(),
});
export type CreditedClub = z.output<typeof creditedClub>;

export const MAX_COURTS = 100;
const COURTS_RULE = `Give the number of courts, from 1 to ${MAX_COURTS}`;

function degrees(label: string, most: number): z.ZodNumber {
  const rule = `${label} must be a number from -${most} to ${most}`;
  return z.number(rule).min(-most, rule).max(most, rule);
}

const textOrUnknown = (label: string, max: number): z.ZodType<string | null, string | null> =>
  optionalText(label, max)
    .nullable()
    .transform((text) => text || null);

/** What staff type or import about a venue. Null is a fact that nobody knows yet. */
export const venueFacts = z.object({
  name: requiredText('Name', 120),
  type: clubType.nullable(),
  city: textOrUnknown('City', 100),
  countryCode,
  lat: degrees('Latitude', 90),
  lng: degrees('Longitude', 180),
  courts: z.int(COURTS_RULE).min(1, COURTS_RULE).max(MAX_COURTS, COURTS_RULE).nullable(),
  address: textOrUnknown('Address', 300),
  source: textOrUnknown('Source', 300),
  licence: textOrUnknown('Licence', 200),
});
export type VenueFacts = z.output<typeof venueFacts>;

export const VENUE_FACT_LABELS: Record<keyof VenueFacts, string> = {
  name: 'Name',
  type: 'Type',
  city: 'City',
  countryCode: 'Country',
  lat: 'Latitude',
  lng: 'Longitude',
  courts: 'Courts',
  address: 'Address',
  source: 'Source',
  licence: 'Licence',
};

export const venueCount = (count: number): string => counted(count, 'venue');

/** "Pune, India". */
export const venuePlace = ({ city, countryCode }: Pick<Club, 'city' | 'countryCode'>): string =>
  [city, countryName(countryCode)].filter(Boolean).join(', ');

/** "Academy · 4 courts", leaving out what is not known. */
export const venueKind = ({ type, courts }: Pick<Club, 'type' | 'courts'>): string =>
  [type && CLUB_TYPE_LABELS[type], courts && `${courts} ${courts === 1 ? 'court' : 'courts'}`]
    .filter(Boolean)
    .join(' · ');
