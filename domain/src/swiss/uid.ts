import type { Language } from '../languages';

const UID_PATTERN = /^CHE[-– ]?(\d{3})[. ]?(\d{3})[. ]?(\d{3})(?: ?(?:MWST|TVA|IVA|VAT|HR))?$/i;
const CHECK_DIGIT_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4];

/** `VAT` is not a permitted suffix, so English documents use the German one. */
const VAT_SUFFIX_BY_LANGUAGE: Record<Language, string> = {
  de: 'MWST',
  fr: 'TVA',
  it: 'IVA',
  en: 'MWST',
};

/** Returns `input` as `CHE-123.456.789`, or null if it is not shaped like a UID or VAT number. */
export function parseUid(input: string): string | null {
  const match = UID_PATTERN.exec(input.trim());
  return match ? `CHE-${match.slice(1).join('.')}` : null;
}

export function getUidDigits(uid: string): string {
  return uid.replace(/\D/g, '');
}

export function hasValidUidCheckDigit(uid: string): boolean {
  const digits = getUidDigits(uid);
  const weightedSum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  return (11 - (weightedSum % 11)) % 11 === Number(digits[8]);
}

export function formatVatNumber(uid: string, language: Language): string {
  return `${uid} ${VAT_SUFFIX_BY_LANGUAGE[language]}`;
}
