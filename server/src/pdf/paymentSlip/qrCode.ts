import type { QrBill, QrBillParty } from '@treuva/domain/qrBill/qrBill';
import { SwissQRCode } from 'swissqrbill/pdf';
import type { PdfDocument } from '../document';

function toStructuredAddress({ name, address: { street, ...address } }: QrBillParty) {
  return { name, address: street, ...address };
}

/** Draws the 46 mm symbol with its Swiss cross. swissqrbill throws on null, hence `undefined`. */
export function drawQrCode(document: PdfDocument, bill: QrBill, x: number, y: number): void {
  new SwissQRCode({
    creditor: { account: bill.iban, ...toStructuredAddress(bill.creditor) },
    debtor: bill.debtor ? toStructuredAddress(bill.debtor) : undefined,
    // A double holds the 11 digits of the largest amount without loss.
    amount: Number(bill.amount),
    currency: 'CHF',
    reference: bill.reference ?? undefined,
    message: bill.message,
    additionalInformation: bill.billingInformation ?? undefined,
  }).attachTo(document, x, y);
}
