import { HOME_COUNTRY } from '@treuva/domain/address';
import { foldText } from '@treuva/domain/foldText';
import type { Language } from '@treuva/domain/languages';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';

/** A country has one name, or a list that starts with its official one. */
const LOCALES: Record<Language, { countries: Record<string, string | string[]> }> = {
  de,
  fr,
  it,
  en,
};

/** Switzerland first, then by name. */
export function listCountryOptions(language: Language): { value: string; label: string }[] {
  return Object.entries(LOCALES[language].countries)
    .map(([code, names]) => {
      const [label = code] = [names].flat();
      return { value: code, label, sortKey: code === HOME_COUNTRY ? '' : foldText(label) };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}
