import type { DocumentTexts } from './documentTexts';

export const GERMAN_TEXTS: DocumentTexts = {
  greeting: 'Guten Tag',
  signOff: 'Freundliche Grüsse',
  labels: {
    date: 'Datum',
    invoiceNumber: 'Rechnungsnummer',
    invoiceDate: 'Rechnungsdatum',
    serviceDate: 'Leistungsdatum',
    servicePeriod: 'Leistungszeitraum',
    payableBy: 'Zahlbar bis',
    account: 'Konto',
    reference: 'Referenz',
  },
  columns: {
    position: 'Pos.',
    description: 'Beschreibung',
    quantity: 'Menge',
    unitPrice: 'Preis',
    discount: 'Rabatt',
    vat: 'MWST',
    amount: 'Betrag CHF',
  },
  totals: {
    subtotal: 'Zwischentotal',
    rounding: 'Rundung',
    total: 'Total',
    totalWithVat: 'Total inkl. MWST',
    fees: 'Mahngebühren',
    formatDiscountedSubtotal: discount => `Zwischentotal (nach ${discount} Rabatt)`,
    formatVat: (rate, net) => `MWST ${rate} auf ${net}`,
    formatFeesWithVat: rates => `Mahngebühren inkl. ${rates} MWST`,
  },
  invoice: {
    title: 'Rechnung',
    draftTitle: 'Rechnungsentwurf',
    draftWatermark: 'ENTWURF',
    mailIntroduction: 'Vielen Dank für Ihren Auftrag. Im Anhang finden Sie unsere Rechnung.',
    nothingToPay: 'Es ist keine Zahlung nötig. Vielen Dank für Ihr Vertrauen.',
    formatPaymentTerms: dueDate =>
      `Bitte überweisen Sie den Betrag bis am ${dueDate}. Vielen Dank für Ihr Vertrauen.`,
  },
  reminder: {
    levels: [
      {
        title: 'Zahlungserinnerung',
        formatRequest: deadline =>
          `Gemäss unserer Buchhaltung ist die folgende Rechnung noch offen. Sicher handelt es sich um ein Versehen. Wir bitten Sie, den offenen Betrag bis am ${deadline} zu überweisen.`,
      },
      {
        title: '2. Mahnung',
        formatRequest: deadline =>
          `Trotz unserer Zahlungserinnerung ist die folgende Rechnung noch nicht vollständig beglichen. Bitte überweisen Sie den offenen Betrag bis am ${deadline}.`,
      },
      {
        title: '3. Mahnung',
        formatRequest: deadline =>
          `Die folgende Rechnung ist trotz zweier Mahnungen noch offen. Wir fordern Sie letztmals auf, den offenen Betrag bis am ${deadline} zu überweisen. Danach behalten wir uns vor, die Betreibung einzuleiten.`,
      },
    ],
    payments: 'Erhaltene Zahlungen',
    otherCredits: 'Übrige Gutschriften',
    openAmount: 'Offener Betrag',
    disregardIfPaid:
      'Falls Sie inzwischen bezahlt haben, betrachten Sie dieses Schreiben bitte als gegenstandslos.',
    mailAttachmentNote: 'Die Einzelheiten finden Sie im Anhang.',
    formatInvoice: (number, issueDate, dueDate) =>
      `Rechnung ${number} vom ${issueDate}, fällig am ${dueDate}`,
  },
  cancellation: {
    title: 'Stornierung',
    total: 'Stornierter Betrag',
    nothingToPay: 'Bitte bezahlen Sie diese Rechnung nicht.',
    inputTaxNote:
      'Die ausgewiesene MWST ist damit ebenfalls widerrufen. Bitte korrigieren Sie einen allfälligen Vorsteuerabzug.',
    formatRevocation: (number, issueDate, total) =>
      `Hiermit stornieren und widerrufen wir unsere Rechnung ${number} vom ${issueDate} über ${total} vollständig.`,
    formatCredit: amount => `Ihre bisherigen Zahlungen von ${amount} schreiben wir Ihnen gut.`,
  },
};
