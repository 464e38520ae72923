// Patterns for lower-case words with single spaces between them: see `wordsOf`.
import type { Region, Topic } from './api';

const anyOf = (...lines: string[]): RegExp => new RegExp(`\\b(?:${lines.join('|')})\\b`, 'g');

export const SQUASH = anyOf('squash');
export const OLYMPICS = anyOf(
  'olympics?|olympians?|ioc|la ?28|la ?2028|los angeles 2028|brisbane 2032|2028 (?:summer )?games',
);

/** Phrases that hold one of those words and mean something else. */
export const FALSE_FRIENDS = anyOf(
  '(?:butternut|acorn|winter|spaghetti|orange|lemon) squash',
  'squash (?:the |any |all )?(?:rumou?rs?|speculation|talk of|bugs?|soup|recipes?)',
  'olympic (?:sized?|club|swimming pool|pool)|special olympics',
);

/** The host city is left out, since every story names it. */
export const REGION_WORDS: Record<Exclude<Region, 'global'>, RegExp> = {
  asia: anyOf(
    'asian?|india|indians?|srfi|pakistan|pakistanis?|malaysia|malaysians?|hong kong|japan|japanese',
    'china|chinese|korean?|singapore|sri lankan?|qatar|kuwait|iran|iranian|philippines|thailand',
    'chennai|mumbai|delhi|kuala lumpur|karachi|doha',
  ),
  europe: anyOf(
    'europe|european|england|english|britain|british|team gb|(?<!south )wales|welsh|scotland',
    'scottish|ireland|irish|france|french|germany|german|spain|spanish|belgium|belgian|swiss',
    'switzerland|netherlands|dutch|italy|italian|poland|polish|czech|czechia|hungary|portugal',
  ),
  americas: anyOf(
    'americas|americans?|pan am|panam|usa|us squash|united states|canada|canadians?|mexico',
    'mexicans?|peru|peruvian|colombian?|brazil|brazilian|argentina|argentine|ecuador|caribbean',
  ),
  africa: anyOf('african?|egypt|egyptians?|cairo|nigerian?|kenyan?|zimbabwe|botswana|namibia'),
  oceania: anyOf(
    'oceania|australia|australians?|aussies?|new zealand|kiwis?|nz|fiji|new south wales',
  ),
};

/** In order of precedence. */
export const TOPIC_WORDS: Record<Topic, RegExp> = {
  qualification: anyOf(
    'qualif\\w+|quotas?|berths?|wild ?cards?|universality|selection|trials|olympic (?:spots?|places?)',
  ),
  venue: anyOf('venues?|arenas?|stadiums?|(?:glass|show) courts?|universal studios|tickets?|seats'),
  rules: anyOf(
    'rules?|format|scoring|refere\\w+|video review|best of (?:three|five)|doping|officials',
  ),
  athletes: anyOf('athletes?|players?|champions?|stars?|coach|injury|medals?|world (?:no|number)'),
};
