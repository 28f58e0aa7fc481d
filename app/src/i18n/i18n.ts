import { formatDate, getMonthNumber, getYear, type Month } from '@treuva/domain/dates';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@treuva/domain/languages';
import { formatChf } from '@treuva/domain/money';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { toFailure } from '../api/requestError';
import { resources, type Translation } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const NO_BREAK_SPACE = '\u00A0';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

// Used in texts as {{amount, chf}}, {{dueDate, date}} and {{firstMonth, month}}.
i18n.services.formatter?.add('chf', formatInlineChf);
i18n.services.formatter?.add('date', formatDate);
i18n.services.formatter?.add('month', formatMonth);

/** Returns the first supported language among BCP 47 `tags`. */
export function matchLanguage(tags: readonly string[]): Language {
  const matches = tags.flatMap(tag => LANGUAGES.filter(language => tag.split('-')[0] === language));
  return matches[0] ?? DEFAULT_LANGUAGE;
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** List rows call this, and useTranslation() would copy the i18n instance for each of them. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, () => matchLanguage([i18n.language]));
}

/** `monthNumber` runs from 1 to 12. */
export function getMonthName(monthNumber: number, length: 'long' | 'short' = 'long'): string {
  const key = String(monthNumber) as keyof Translation['common']['months']['long'];
  return i18n.t(`common.months.${length}.${key}`);
}

/** Like formatChf(), but a line cannot break between the currency and the figure. */
export function formatInlineChf(amount: string): string {
  return formatChf(amount).replace(' ', NO_BREAK_SPACE);
}

/** Formats as `January 2027`. */
export function formatMonth(month: Month): string {
  return `${getMonthName(getMonthNumber(month))} ${getYear(month)}`;
}

/** Falls back to the server's English message for a code that this version does not know. */
export function translateError(error: unknown): string {
  const { code, message, params } = toFailure(error);
  return i18n.t(`errors.${code}`, { replace: params, defaultValue: message });
}
