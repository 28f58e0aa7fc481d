import { calculateMod97, hasValidMod97 } from './mod97';

const MOD10_CARRY_TABLE = '0946827135';

function calculateQrCheckDigit(digits: string): string {
  let carry = 0;
  for (const digit of digits) {
    carry = Number(MOD10_CARRY_TABLE.charAt((carry + Number(digit)) % 10));
  }
  return String((10 - carry) % 10);
}

/** Builds a QRR reference from up to 26 digits. */
export function createQrReference(digits: string): string {
  const body = digits.padStart(26, '0');
  return body + calculateQrCheckDigit(body);
}

/** Builds an ISO 11649 (SCOR) reference from the letters and digits of `text`, 21 at most. */
export function createCreditorReference(text: string): string {
  const body = text.toUpperCase().replace(/[^0-9A-Z]/g, '');
  const checkDigits = String(98 - calculateMod97(`${body}RF00`)).padStart(2, '0');
  return `RF${checkDigits}${body}`;
}

export function normalizeReference(input: string): string {
  return input.replace(/\s/g, '').toUpperCase();
}

export function isQrReference(reference: string): boolean {
  return (
    /^(?!0+$)\d{27}$/.test(reference) && createQrReference(reference.slice(0, 26)) === reference
  );
}

export function isCreditorReference(reference: string): boolean {
  return /^RF\d\d[0-9A-Z]{1,21}$/.test(reference) && hasValidMod97(reference);
}

/** Groups a SCOR reference in fours from the left, and a QRR in fives from the right. */
export function formatReference(reference: string): string {
  return reference.startsWith('RF')
    ? reference.replace(/(.{4})(?=.)/g, '$1 ')
    : reference.replace(/\B(?=(\d{5})+$)/g, ' ');
}
