import { foldText } from '@squash/core/places/cityKey';
import { findCountryByName } from './countries';

/** States and provinces. One that is also a city (Delhi, Chandigarh, New York) is left out. */
const STATES: Record<string, string> = {
  IN: `Andaman and Nicobar Islands, Andhra Pradesh, Arunachal Pradesh, Assam, Bengal, Bihar,
    Chhattisgarh, Dadra and Nagar Haveli, Daman and Diu, Goa, Gujarat, Haryana, Himachal Pradesh,
    Jammu and Kashmir, Jharkhand, Karnataka, Kashmir, Kerala, Ladakh, Lakshadweep, Madhya Pradesh,
    Maharashtra, Manipur, Meghalaya, Mizoram, Nagaland, Odisha, Orissa, Punjab, Rajasthan, Sikkim,
    Tamil Nadu, Tamilnadu, Telangana, Tripura, Uttar Pradesh, Uttarakhand, West Bengal, NCR,
    Delhi NCR, AP, HP, MH, MP, TN, UP, WB`,
  US: `Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, Florida,
    Georgia, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland,
    Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada,
    New Hampshire, New Jersey, New Mexico, North Carolina, North Dakota, Ohio, Oklahoma, Oregon,
    Pennsylvania, Rhode Island, South Carolina, South Dakota, Tennessee, Texas, Utah, Vermont,
    Virginia, West Virginia, Wisconsin, Wyoming, New England, AL, AK, AZ, AR, CA, CO, CT, DC, DE,
    FL, GA, HI, ID, IL, IN, IA, KS, KY, LA, ME, MD, MA, MI, MN, MS, MO, MT, NE, NV, NH, NJ, NM, NY,
    NC, ND, OH, OK, OR, PA, RI, SC, SD, TN, TX, UT, VT, VA, WA, WV, WI, WY`,
  CA: `Alberta, British Columbia, Manitoba, New Brunswick, Newfoundland, Nova Scotia, Ontario,
    Prince Edward Island, Saskatchewan, Yukon, AB, BC, MB, NB, NS, ON, QC, SK`,
  AU: `New South Wales, Northern Territory, Queensland, South Australia, Tasmania, Victoria,
    Western Australia, ACT, NSW, NT, QLD, SA, TAS, VIC, WA`,
  MY: `Johor, Kedah, Kelantan, Negeri Sembilan, Pahang, Penang, Pulau Pinang, Perak, Perlis, Sabah,
    Sarawak, Selangor, Terengganu`,
  PK: 'Balochistan, Khyber Pakhtunkhwa, Punjab, Sindh',
  GB: 'Cheshire, Essex, Kent, Lancashire, Middlesex, Midlands, Surrey, Sussex, Yorkshire',
};

const statesByCountry = new Map(
  Object.entries(STATES).map(([code, names]) => [code, new Set(names.split(',').map(foldText))]),
);

const CITY_STATES = ['SG', 'HK', 'MO', 'MC', 'LU', 'GI', 'SM', 'DJ', 'VA'];
const CONTINENTS = ['asia', 'europe', 'africa', 'america', 'americas', 'oceania'];
const COMPASS_WORDS =
  /\b((north|south)?(east|west)|north|south)(ern)?\b|\b(central|zone|region)\b/g;

/** Whether text names a country, state or region ("Goa", "India (West)") and so no one city. */
export function isRegion(text: string, countryCode: string): boolean {
  const whole = foldText(text.replace('&', ' and '));
  if (whole === '') return false;
  const bare = whole.replace(COMPASS_WORDS, '').trim();
  return [whole, bare].some((name) => {
    if (name === '' || CONTINENTS.includes(name)) return true;
    if (statesByCountry.get(countryCode)?.has(name)) return true;
    const country = findCountryByName(name);
    return country !== null && !CITY_STATES.includes(country);
  });
}

export const isStateSomewhere = (text: string): boolean =>
  [...statesByCountry.values()].some((states) => states.has(foldText(text)));
