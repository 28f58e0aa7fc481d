import type { Letter } from '../pdf/letter/letter';

const TEXT = 'Treuva 0123456789';
const ADDRESS = { street: TEXT, buildingNumber: '1', zip: '8000', city: TEXT, country: 'CH' };

/** Rendering it loads the fonts and the QR encoder. The result is discarded. */
export const WARM_UP_LETTER: Letter = {
  language: 'de',
  senderName: TEXT,
  senderLines: [TEXT],
  recipientLines: [TEXT],
  facts: [[TEXT, TEXT]],
  title: TEXT,
  openingParagraphs: [TEXT],
  table: null,
  subtotals: [[TEXT, TEXT]],
  total: [TEXT, TEXT],
  closingParagraphs: [],
  watermark: null,
  qrBill: {
    iban: 'CH9300762011623852957',
    creditor: { name: TEXT, address: ADDRESS },
    debtor: null,
    amount: '1.00',
    reference: null,
    message: TEXT,
    billingInformation: null,
  },
};
