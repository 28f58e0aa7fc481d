import { hasValidMod97 } from './mod97';

export function normalizeIban(input: string): string {
  return input.replace(/[\s-]/g, '').toUpperCase();
}

/** A QR-bill accepts only Swiss and Liechtenstein accounts. `iban` must be normalized. */
export function isSwissIban(iban: string): boolean {
  return /^(CH|LI)\d{7}[0-9A-Z]{12}$/.test(iban) && hasValidMod97(iban);
}

/** A QR-IBAN has an institution id from 30000 to 31999. */
export function isQrIban(iban: string): boolean {
  return isSwissIban(iban) && /^.{4}3[01]/.test(iban);
}

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}
