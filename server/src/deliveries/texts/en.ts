import type { DocumentTexts } from './documentTexts';

export const ENGLISH_TEXTS: DocumentTexts = {
  greeting: 'Dear Sir or Madam,',
  signOff: 'Kind regards,',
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
      `Please pay this invoice by ${dueDate}. Thank you for your business.`,
  },
  reminder: {
    levels: [
      {
        title: 'Payment reminder',
        formatRequest: deadline =>
          `Our records show that the invoice below is still outstanding. It may simply have been overlooked. Please pay the amount due by ${deadline}.`,
      },
      {
        title: 'Second reminder',
        formatRequest: deadline =>
          `Despite our first reminder, the invoice below has not been paid in full. Please pay the amount due by ${deadline}.`,
      },
      {
        title: 'Final reminder',
        formatRequest: deadline =>
          `The invoice below is still outstanding despite two reminders. This is our final request to pay the amount due by ${deadline}. After that date we reserve the right to start debt collection proceedings.`,
      },
    ],
    payments: 'Payments received',
    otherCredits: 'Other credits',
    openAmount: 'Amount due',
    disregardIfPaid: 'If you have paid in the meantime, please disregard this reminder.',
    mailAttachmentNote: 'Please find the details attached.',
    formatInvoice: (number, issueDate, dueDate) =>
      `Invoice ${number} dated ${issueDate}, due on ${dueDate}`,
  },
  cancellation: {
    title: 'Cancellation',
    total: 'Cancelled amount',
    nothingToPay: 'Please do not pay this invoice.',
    inputTaxNote:
      'The VAT shown on the invoice is revoked as well. Please correct any input tax that you have claimed.',
    formatRevocation: (number, issueDate, total) =>
      `We hereby cancel and revoke in full our invoice ${number} of ${issueDate} for ${total}.`,
    formatCredit: amount =>
      `Your payments of ${amount} have been credited to your account with us.`,
  },
};
