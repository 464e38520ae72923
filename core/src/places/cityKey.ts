/** Each city's one name, with the former names and spellings that mean it. */
const OTHER_NAMES: Record<string, string[]> = {
  Ahmedabad: ['Amdavad', 'Ahmadabad'],
  Ballari: ['Bellary'],
  Belagavi: ['Belgaum'],
  Bengaluru: ['Bangalore', 'Bengalooru'],
  Bhubaneswar: ['Bhubaneshwar'],
  Chennai: ['Madras'],
  Dehradun: ['Dehra Dun'],
  Delhi: ['New Delhi', 'Dilli', 'Old Delhi'],
  Gurugram: ['Gurgaon'],
  Guwahati: ['Gauhati'],
  Howrah: ['Haora'],
  Hubballi: ['Hubli'],
  Jalandhar: ['Jullundur'],
  Kalaburagi: ['Gulbarga'],
  Kannur: ['Cannanore'],
  Kanpur: ['Cawnpore'],
  Kochi: ['Cochin'],
  Kolkata: ['Calcutta'],
  Kollam: ['Quilon'],
  Kozhikode: ['Calicut'],
  Mangaluru: ['Mangalore'],
  Margao: ['Madgaon'],
  Mohali: ['SAS Nagar'],
  Mumbai: ['Bombay'],
  Mysuru: ['Mysore'],
  Nashik: ['Nasik'],
  'Navi Mumbai': ['New Bombay'],
  Ooty: ['Ootacamund', 'Udhagamandalam', 'Udagamandalam'],
  Panaji: ['Panjim'],
  Prayagraj: ['Allahabad'],
  Puducherry: ['Pondicherry'],
  Pune: ['Poona'],
  Rourkela: ['Raurkela'],
  Shimla: ['Simla'],
  Shivamogga: ['Shimoga'],
  Thanjavur: ['Tanjore'],
  Thiruvananthapuram: ['Trivandrum'],
  Thoothukudi: ['Tuticorin'],
  Thrissur: ['Trichur'],
  Tiruchirappalli: ['Trichy', 'Tiruchi'],
  Tumakuru: ['Tumkur'],
  Vadodara: ['Baroda'],
  Varanasi: ['Benares', 'Banaras'],
  Vijayapura: ['Bijapur'],
  Visakhapatnam: ['Vizag', 'Vishakhapatnam'],

  Antwerp: ['Antwerpen'],
  Beijing: ['Peking'],
  Chattogram: ['Chittagong'],
  Cologne: ['Köln'],
  Dhaka: ['Dacca'],
  Frankfurt: ['Frankfurt am Main'],
  Geneva: ['Genève'],
  Gothenburg: ['Göteborg'],
  'Ho Chi Minh City': ['Saigon'],
  Hull: ['Kingston upon Hull'],
  Kyiv: ['Kiev'],
  Lisbon: ['Lisboa'],
  Macau: ['Macao'],
  Milan: ['Milano'],
  Munich: ['München'],
  'New York': ['New York City', 'NYC'],
  Prague: ['Praha'],
  Rome: ['Roma'],
  'The Hague': ['Den Haag'],
  Vienna: ['Wien'],
  Warsaw: ['Warszawa'],
  Washington: ['Washington DC'],
  Yangon: ['Rangoon'],
};

/** Letters whose accent is part of the character, so that Unicode does not split it off. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

/** Most names are like this, and need none of the slower steps. */
const PLAIN_WORDS = /^\w+( \w+)*$/;

/** Text as it is compared: no case, accents or punctuation. */
export function foldText(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'‘’]/g, '')
    .replace(/[łøđıßæ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s,()/–—-]+/g, ' ')
    .trim();
}

const currentNames = new Map(
  Object.entries(OTHER_NAMES).flatMap(([current, others]) =>
    others.map((other) => [foldText(other), current] as const),
  ),
);

/** "Mumbai" for "Bombay". Any other name comes back as it is. */
export const currentCityName = (name: string): string => currentNames.get(foldText(name)) ?? name;

/** "Bombay" for "Mumbai". */
export const otherCityNames = (name: string): string[] =>
  Object.hasOwn(OTHER_NAMES, name) ? (OTHER_NAMES[name] ?? []) : [];

/** Equal for every way of writing one city: "BOMBAY", "Mumbai", "Mumbaï". */
export function cityKey(name: string): string {
  const key = foldText(name);
  const current = currentNames.get(key);
  return current ? foldText(current) : key;
}

/** Tells whether a city key has a word, or had a name, that starts with what was typed. */
export function citySearch(typed: string): (key: string) => boolean {
  const prefix = foldText(typed);
  const renamed = new Set(
    [...currentNames]
      .filter(([other]) => other.startsWith(prefix))
      .map(([, current]) => foldText(current)),
  );
  return (key) => key.startsWith(prefix) || key.includes(` ${prefix}`) || renamed.has(key);
}
