/** The wording of customer documents and their mails. Dates and amounts arrive formatted. */
export interface DocumentTexts {
  greeting: string;
  signOff: string;
  labels: Record<
    | 'date'
    | 'invoiceNumber'
    | 'invoiceDate'
    | 'serviceDate'
    | 'servicePeriod'
    | 'payableBy'
    | 'account'
    | 'reference',
    string
  >;
  columns: Record<
    'position' | 'description' | 'quantity' | 'unitPrice' | 'discount' | 'vat' | 'amount',
    string
  >;
  totals: {
    subtotal: string;
    rounding: string;
    total: string;
    totalWithVat: string;
    fees: string;
    formatDiscountedSubtotal(discount: string): string;
    formatVat(rate: string, net: string): string;
    formatFeesWithVat(rates: string): string;
  };
  invoice: {
    title: string;
    draftTitle: string;
    draftWatermark: string;
    mailIntroduction: string;
    nothingToPay: string;
    formatPaymentTerms(dueDate: string): string;
  };
  reminder: {
    /** One per reminder level. */
    levels: readonly [ReminderTexts, ReminderTexts, ReminderTexts];
    payments: string;
    otherCredits: string;
    openAmount: string;
    disregardIfPaid: string;
    mailAttachmentNote: string;
    formatInvoice(number: string, issueDate: string, dueDate: string): string;
  };
  cancellation: {
    title: string;
    total: string;
    nothingToPay: string;
    inputTaxNote: string;
    formatRevocation(number: string, issueDate: string, total: string): string;
    formatCredit(amount: string): string;
  };
}

interface ReminderTexts {
  title: string;
  formatRequest(deadline: string): string;
}
