import {
  type Category,
  JUNIOR_AGES,
  MASTERS_AGES,
  sortCategories,
} from '@squash/core/categories/categories';
import { shiftDay } from '@squash/core/tournaments/days';
import type { TournamentFacts } from '@squash/core/tournaments/tournament';

const juniors = (youngest: number, oldest: number): Category[] =>
  JUNIOR_AGES.filter((age) => age >= youngest && age <= oldest).flatMap(
    (age) => [`BU${age}`, `GU${age}`] as const,
  );

const JUNIORS = juniors(11, 19);
const YOUNG = juniors(9, 15);
const GIRLS: Category[] = ['GU13', 'GU15', 'GU17', 'GU19'];
const OPEN: Category[] = ['MEN', 'WOMEN'];
const UNDER_23: Category[] = ['MU23', 'WU23'];
const MASTERS = MASTERS_AGES.slice(0, 7).flatMap((age) => [`MO${age}`, `WO${age}`] as const);
const ALL_AGES: Category[] = [...JUNIORS, ...OPEN, 'MO35', 'MO45', 'COACH'];

const ENTRY_DAYS = 45;

/** Days count from today. A null deadline has not been announced. */
type SampleEvent = [
  name: string,
  city: string | null,
  venue: string | null,
  categories: Category[],
  starts: number,
  days: number,
  closes: number | null,
  level: string | null,
  more?: Partial<TournamentFacts>,
];

const abroad = (countryCode: string): Partial<TournamentFacts> => ({ countryCode, fee: null });

const SEASON: SampleEvent[] = [
  ['Monsoon Junior Cup', 'Mumbai', 'Seaface Gymkhana', JUNIORS, -96, 5, -110, '4'],
  ['Charminar Open', 'Hyderabad', 'Lakeview Courts', OPEN, -68, 4, -82, '3'],
  ['Mula River Juniors', 'Pune', 'Riverside Academy', YOUNG, -47, 3, -60, '2'],
  ['Coromandel Masters', 'Chennai', 'Harbour Club', MASTERS, -33, 3, -45, '3'],
  ['Yamuna Slam', 'Delhi', 'Ridge Sports Complex', ALL_AGES, -19, 6, -35, '5'],
  ['Cubbon Challenger', 'Bengaluru', 'Lakeside Courts', OPEN, -9, 3, -21, '2'],
  ['Deccan Junior Classic', 'Pune', 'Riverside Academy', JUNIORS, -1, 5, -15, '4'],
  ['Howrah Bridge Open', 'Kolkata', 'Maidan Courts', ALL_AGES, 0, 4, -14, '3'],
  ['Sabarmati Juniors', 'Ahmedabad', 'Riverfront Courts', JUNIORS, 5, 4, -6, '2'],
  ['Bay View Masters', 'Mumbai', 'Seaface Gymkhana', MASTERS, 9, 3, 0, '3'],
  ['Rock Garden Cup', 'Chandigarh', 'Sector Nine Club', YOUNG, 12, 3, 1, '1'],
  ['Marina Junior Classic', 'Chennai', 'Harbour Club', juniors(11, 17), 15, 5, 3, '3'],
  ['Sahyadri Girls Open', 'Pune', 'Hilltop School', GIRLS, 18, 3, 5, '2'],
  ['Peshwa Junior Trophy', 'Pune', 'Riverside Academy', JUNIORS, 23, 4, 8, '3'],
  ['Capital Ridge Cup', 'Delhi', 'Ridge Sports Complex', ALL_AGES, 30, 4, 16, '5'],
  ['Malwa Open', 'Indore', 'Rajwada Racquets', OPEN, 32, 3, 18, '2'],
  [
    'Straits Junior Challenge',
    'Singapore',
    'Quayside Centre',
    JUNIORS,
    35,
    5,
    14,
    'Gold',
    abroad('SG'),
  ],
  ['Silicon City Under 23', 'Bengaluru', 'Lakeside Courts', UNDER_23, 38, 3, 24, '3'],
  ['Amber Fort Open', 'Jaipur', null, juniors(13, 17), 43, 4, 29, '2', { disruption: 'cancelled' }],
  ['Queen’s Necklace Slam', 'Mumbai', 'Seaface Gymkhana', ALL_AGES, 46, 6, 30, '6'],
  ['Deccan Masters Weekend', 'Pune', 'Cantonment Courts', MASTERS, 52, 2, 40, '2'],
  ['Backwater Open', 'Kochi', 'Lagoon Club', OPEN, 55, 3, 41, '2', { disruption: 'postponed' }],
  ['Cyber City Juniors', 'Gurugram', 'Aravalli Academy', JUNIORS, 58, 4, 44, '3'],
  ['Sinhagad Junior Open', 'Pune', 'Hilltop School', JUNIORS, 60, 5, 47, '4'],
  [
    'Cinnamon Coast Juniors',
    'Colombo',
    'Lighthouse Courts',
    JUNIORS,
    66,
    5,
    45,
    'Silver',
    abroad('LK'),
  ],
  ['Doon Valley Schools Cup', 'Dehradun', 'Pinewood School', YOUNG, 72, 3, 58, '1'],
  ['Nawabs Trophy', 'Lucknow', null, ALL_AGES, 79, 4, 65, '3'],
  ['Pearl City Juniors', 'Hyderabad', 'Lakeview Courts', JUNIORS, 86, 4, 72, '3'],
  ['Thames Spring Open', 'London', 'Towpath Club', OPEN, 90, 4, 69, 'Bronze', abroad('GB')],
  ['Coaches Invitational', 'Chennai', 'Harbour Club', ['COACH'], 94, 2, null, null],
  ['Hooghly Junior Slam', 'Kolkata', 'Maidan Courts', JUNIORS, 101, 6, 85, '5'],
  ['Summer Starters Cup', 'Pune', 'Cantonment Courts', YOUNG, 110, 2, null, '1'],
  ['Twin Towers Junior Cup', 'Kuala Lumpur', null, JUNIORS, 118, 6, 95, 'Platinum', abroad('MY')],
  ['Palace City Masters', 'Mysuru', 'Chamundi Club', MASTERS, 126, 3, 112, '2'],
  ['Creek Harbour Open', 'Dubai', 'Dhow Wharf Courts', OPEN, 137, 4, 116, 'Silver', abroad('AE')],
  ['Western Zone Juniors', null, null, JUNIORS, 149, 5, null, '4'],
  ['Orange City Open', 'Nagpur', 'Zero Mile Club', [...OPEN, ...UNDER_23], 163, 4, 149, '2'],
  ['Garden City Grand Prix', 'Bengaluru', 'Lakeside Courts', ALL_AGES, 181, 6, 163, '6'],
  ['Konkan Festival of Squash', 'Panaji', null, [], 204, 3, null, null],
  ['Season Finale', 'Mumbai', null, ALL_AGES, 232, 7, null, '7'],
];

function factsOf(event: SampleEvent, today: string): TournamentFacts {
  const [name, city, venue, categories, starts, days, closes, level, more] = event;
  const announced = closes !== null;
  return {
    name,
    city,
    countryCode: 'IN',
    venue,
    categories: sortCategories(categories),
    startDate: shiftDay(today, starts),
    endDate: shiftDay(today, starts + days - 1),
    entryOpen: announced ? shiftDay(today, closes - ENTRY_DAYS) : null,
    entryClose: announced ? shiftDay(today, closes) : null,
    level,
    fee: announced ? `₹${(1000 + 500 * Number(level)).toLocaleString('en-IN')}` : null,
    entryUrl: announced ? 'https://example.org/sample-entry-form' : null,
    disruption: null,
    ...more,
  };
}

/** A made-up season around a day, with every status and every kind of unknown. */
export const sampleSeason = (today: string): TournamentFacts[] =>
  SEASON.map((event) => factsOf(event, today));
