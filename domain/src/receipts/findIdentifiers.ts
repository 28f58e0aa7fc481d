import { isSwissIban, normalizeIban } from '../swiss/iban';
import { isQrReference, normalizeReference } from '../swiss/reference';
import { getUidDigits, hasValidUidCheckDigit, parseUid } from '../swiss/uid';
import type { OwnCompany } from './suggestion';

// Every identifier has check digits, so one that OCR misread is left out.
const UID_PATTERN = /CHE[-–. ]{0,3}\d{3}[., ]{0,2}\d{3}[., ]{0,2}\d{3}/gi;
const IBAN_PATTERN = /(?:CH|LI)(?: ?\d){7}(?: ?[\dA-Z]){12}/g;
const QR_REFERENCE_PATTERN = /(?<!\d)\d\d(?: \d{5}){5}(?!\d)/g;

export function isOwnIban(iban: string, company: OwnCompany): boolean {
  return iban === company.iban || iban === company.qrIban;
}

function isOwnUid(uid: string, company: OwnCompany): boolean {
  return uid === company.uid || uid === company.vatNumber;
}

export function findSupplierUid(text: string, company: OwnCompany): string | null {
  const uids = text
    .match(UID_PATTERN)
    ?.flatMap(match => parseUid(`CHE${getUidDigits(match)}`) ?? []);
  return uids?.find(uid => hasValidUidCheckDigit(uid) && !isOwnUid(uid, company)) ?? null;
}

export function findSupplierIban(text: string, company: OwnCompany): string | null {
  const ibans = text.match(IBAN_PATTERN)?.map(normalizeIban);
  return ibans?.find(iban => isSwissIban(iban) && !isOwnIban(iban, company)) ?? null;
}

export function findQrReference(text: string): string | null {
  return text.match(QR_REFERENCE_PATTERN)?.map(normalizeReference).find(isQrReference) ?? null;
}
