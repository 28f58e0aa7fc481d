import type { Language } from '../languages';

/** Keyed by eCH-0097 code. */
const LEGAL_FORMS: Record<string, Record<Language, string>> = {
  '0101': {
    de: 'Einzelunternehmen',
    fr: 'Entreprise individuelle',
    it: 'Ditta individuale',
    en: 'Sole proprietorship',
  },
  '0103': { de: 'Kollektivgesellschaft', fr: 'SNC', it: 'SNC', en: 'General partnership' },
  '0104': {
    de: 'Kommanditgesellschaft',
    fr: 'Société en commandite',
    it: 'Società in accomandita',
    en: 'Limited partnership',
  },
  '0106': { de: 'AG', fr: 'SA', it: 'SA', en: 'AG' },
  '0107': { de: 'GmbH', fr: 'Sàrl', it: 'Sagl', en: 'GmbH' },
  '0108': { de: 'Genossenschaft', fr: 'Coopérative', it: 'Cooperativa', en: 'Cooperative' },
  '0109': { de: 'Verein', fr: 'Association', it: 'Associazione', en: 'Association' },
  '0110': { de: 'Stiftung', fr: 'Fondation', it: 'Fondazione', en: 'Foundation' },
  '0111': { de: 'Zweigniederlassung', fr: 'Succursale', it: 'Succursale', en: 'Branch' },
  '0151': { de: 'Zweigniederlassung', fr: 'Succursale', it: 'Succursale', en: 'Branch' },
};

/** Returns the German name, or an empty string for an unknown `code`. */
export function getLegalFormName(code: string): string {
  return LEGAL_FORMS[code]?.de ?? '';
}

export function translateLegalForm(germanName: string, language: Language): string {
  return (
    Object.values(LEGAL_FORMS).find(names => names.de === germanName)?.[language] ?? germanName
  );
}
