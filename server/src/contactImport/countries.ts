import { toLookupKey } from '@treuva/domain/contactImport/dictionary';
import { LANGUAGES } from '@treuva/domain/languages';
import countries from 'i18n-iso-countries';

/** Postal prefixes and everyday names that ISO 3166 lacks. */
const INFORMAL_CODES = {
  A: 'AT',
  D: 'DE',
  F: 'FR',
  I: 'IT',
  FL: 'LI',
  England: 'GB',
  Holland: 'NL',
  Svizra: 'CH',
};

function listNames(code: string): string[] {
  const names = LANGUAGES.flatMap(
    language => countries.getName(code, language, { select: 'all' }) ?? [],
  );
  return [code, countries.alpha2ToAlpha3(code) ?? code, ...names];
}

const CODE_BY_KEY = new Map([
  ...Object.keys(countries.getAlpha2Codes()).flatMap(code =>
    listNames(code).map(name => [toLookupKey(name), code] as const),
  ),
  ...Object.entries(INFORMAL_CODES).map(([name, code]) => [toLookupKey(name), code] as const),
]);

export function findCountry(text: string): string | undefined {
  // Folding would turn the code AE into the prefix A.
  const code = text.toUpperCase();
  return countries.alpha2ToAlpha3(code) ? code : CODE_BY_KEY.get(toLookupKey(text));
}
