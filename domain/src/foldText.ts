/** Folds case, accents and umlaut spellings, so that Zürich, Zuerich and ZURICH compare equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/æ/g, 'ae')
    .replace(/œ/g, 'oe')
    .replace(/([aou])e+/g, '$1');
}
