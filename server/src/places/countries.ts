import { foldText } from '@squash/core/places/cityKey';
import { COUNTRIES } from '@squash/core/places/countries';
import isoCountries from 'i18n-iso-countries';

/** Names that sport uses and ISO does not. */
const SPORTING_NAMES: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Britain'],
  TW: ['Chinese Taipei'],
  HK: ['Hong Kong China', 'Hong Kong SAR'],
  MO: ['Macau China', 'Macao China'],
  KR: ['Korea'],
  NL: ['Holland'],
  IN: ['Bharat'],
  CN: ['PR China'],
  IE: ['Republic of Ireland'],
};

/** Olympic and Commonwealth codes of squash nations, where they differ from ISO's. */
const SPORTING_CODES =
  'ENG:GB SCO:GB WAL:GB NIR:GB TPE:TW MAS:MY SIN:SG SRI:LK NEP:NP BAN:BD PHI:PH INA:ID VIE:VN ' +
  'IRI:IR KSA:SA KUW:KW OMA:OM GER:DE NED:NL SUI:CH DEN:DK POR:PT GRE:GR CRO:HR SLO:SI BUL:BG ' +
  'LAT:LV MON:MC RSA:ZA NGR:NG ZIM:ZW ZAM:ZM BOT:BW MRI:MU CHI:CL PAR:PY URU:UY GUA:GT ESA:SV ' +
  'BAR:BB BER:BM CAY:KY';

const codeByName = new Map(
  COUNTRIES.flatMap(({ code, name }) =>
    [
      name,
      ...(isoCountries.getName(code, 'en', { select: 'all' }) ?? []),
      ...(SPORTING_NAMES[code] ?? []),
    ].map((known) => [foldText(known), code] as const),
  ),
);

const codeByCode = new Map([
  ...COUNTRIES.flatMap(({ code }) => [
    [code, code] as const,
    [isoCountries.alpha2ToAlpha3(code) ?? code, code] as const,
  ]),
  ...SPORTING_CODES.split(' ').map((pair) => [pair.slice(0, 3), pair.slice(4)] as const),
]);

/** The ISO code for a country's name. Codes are not read, so "CA" and "Mar" give nothing. */
export function findCountryByName(text: string): string | null {
  const name = foldText(text.replace('&', ' and '));
  return codeByName.get(name) ?? codeByName.get(name.replace(/^the /, '')) ?? null;
}

/** The ISO code for a country's name, or for its two- or three-letter code. */
export const findCountry = (text: string): string | null =>
  findCountryByName(text) ?? codeByCode.get(foldText(text).toUpperCase()) ?? null;
