import { isQrReference } from '../swiss/reference';
import type { QrBill, QrBillParty } from './qrBill';

/** The Swiss Payments Code, version 2.0, in UTF-8. */
const HEADER_LINES = ['SPC', '0200', '1'];
const TRAILER = 'EPD';
const STRUCTURED_ADDRESS_TYPE = 'S';
const PARTY_LINE_COUNT = 7;

function listPartyLines(party: QrBillParty | null): string[] {
  if (!party) return Array<string>(PARTY_LINE_COUNT).fill('');
  const { street, buildingNumber, zip, city, country } = party.address;
  return [STRUCTURED_ADDRESS_TYPE, party.name, street, buildingNumber, zip, city, country];
}

function listReferenceLines(reference: string | null): string[] {
  if (reference === null) return ['NON', ''];
  return [isQrReference(reference) ? 'QRR' : 'SCOR', reference];
}

/** Returns the text of the QR code. */
export function formatQrBillPayload(bill: QrBill): string {
  // The standard reserves these lines and forbids filling them.
  const ultimateCreditorLines = listPartyLines(null);
  return [
    ...HEADER_LINES,
    bill.iban,
    ...listPartyLines(bill.creditor),
    ...ultimateCreditorLines,
    bill.amount,
    'CHF',
    ...listPartyLines(bill.debtor),
    ...listReferenceLines(bill.reference),
    bill.message,
    TRAILER,
    ...(bill.billingInformation ? [bill.billingInformation] : []),
  ].join('\n');
}
