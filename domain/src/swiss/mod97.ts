/** ISO 7064 MOD 97-10, as used by IBANs and creditor references. Letters count as 10 to 35. */
export function calculateMod97(alphanumeric: string): number {
  let remainder = 0;
  for (const character of alphanumeric) {
    const value = parseInt(character, 36);
    remainder = (remainder * (value < 10 ? 10 : 100) + value) % 97;
  }
  return remainder;
}

/** Checks an identifier whose third and fourth characters are its check digits. */
export function hasValidMod97(identifier: string): boolean {
  return calculateMod97(identifier.slice(4) + identifier.slice(0, 4)) === 1;
}
