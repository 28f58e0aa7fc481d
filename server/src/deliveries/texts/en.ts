import type { DocumentTexts } from './documentTexts';

export const ENGLISH_TEXTS: DocumentTexts = {
  greeting: 'Dear Sir or Madam,',
  signOff: 'Kind regards',
  labels: {
    date: 'Date',
    invoiceNumber: 'Invoice number',
    invoiceDate: 'Invoice date',
    serviceDate: 'Service date',
    servicePeriod: 'Service period',
    payableBy: 'Due date',
    account: 'Account',
    reference: 'Reference',
  },
  columns: {
    position: 'No.',
    description: 'Description',
    quantity: 'Quantity',
    unitPrice: 'Price',
    discount: 'Discount',
    vat: 'VAT',
    amount: 'Amount CHF',
  },
  totals: {
    subtotal: 'Subtotal',
    rounding: 'Rounding',
    total: 'Total',
    totalWithVat: 'Total incl. VAT',
    fees: 'Reminder fees',
    formatDiscountedSubtotal: discount => `Subtotal (after ${discount} discount)`,
    formatVat: (rate, net) => `VAT ${rate} on ${net}`,
    formatFeesWithVat: rates => `Reminder fees incl. ${rates} VAT`,
  },
  invoice: {
    title: 'Invoice',
    draftTitle: 'Draft invoice',
    draftWatermark: 'DRAFT',
    mailIntroduction: 'Thank you for your order. Please find our invoice attached.',
    nothingToPay: 'No payment is due. Thank you for your business.',
    formatPaymentTerms: dueDate =>
      `Please pay the amount by ${dueDate}. Thank you for your business.`,
  },
  reminder: {
    levels: [
      {
        title: 'Payment reminder',
        formatRequest: deadline =>
          `An amount is still open on the invoice below. This is surely an oversight. Please pay it by ${deadline}.`,
      },
      {
        title: 'Second reminder',
        formatRequest: deadline =>
          `Despite our first reminder, the invoice below has not been paid in full. Please pay the open amount by ${deadline}.`,
      },
      {
        title: 'Final reminder',
        formatRequest: deadline =>
          `The invoice below is still open despite two reminders. This is our final request to pay the open amount by ${deadline}. After that date we reserve the right to start debt collection proceedings.`,
      },
    ],
    payments: 'Payments received',
    otherCredits: 'Other credits',
    openAmount: 'Open amount',
    disregardIfPaid: 'If you have paid in the meantime, please disregard this reminder.',
    mailAttachmentNote: 'Please find the details attached.',
    formatInvoice: (number, issueDate, dueDate) =>
      `Invoice ${number} of ${issueDate}, due on ${dueDate}`,
  },
  cancellation: {
    title: 'Cancellation',
    total: 'Cancelled amount',
    nothingToPay: 'Please do not pay this invoice.',
    inputTaxNote:
      'The VAT shown on it is revoked as well. Please correct any input tax that you have claimed.',
    formatRevocation: (number, issueDate, total) =>
      `We hereby cancel and revoke in full our invoice ${number} of ${issueDate} for ${total}.`,
    formatCredit: amount => `Your payments of ${amount} have been credited to you.`,
  },
};
