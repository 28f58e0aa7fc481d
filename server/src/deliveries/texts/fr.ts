import type { DocumentTexts } from './documentTexts';

export const FRENCH_TEXTS: DocumentTexts = {
  greeting: 'Madame, Monsieur,',
  signOff: 'Meilleures salutations',
  labels: {
    date: 'Date',
    invoiceNumber: 'N° de facture',
    invoiceDate: 'Date de facture',
    serviceDate: 'Date de la prestation',
    servicePeriod: 'Période de prestation',
    payableBy: 'Payable jusqu’au',
    account: 'Compte',
    reference: 'Référence',
  },
  columns: {
    position: 'Pos.',
    description: 'Désignation',
    quantity: 'Quantité',
    unitPrice: 'Prix',
    discount: 'Rabais',
    vat: 'TVA',
    amount: 'Montant CHF',
  },
  totals: {
    subtotal: 'Sous-total',
    rounding: 'Arrondi',
    total: 'Total',
    totalWithVat: 'Total TVA incluse',
    fees: 'Frais de rappel',
    formatDiscountedSubtotal: discount => `Sous-total (après rabais de ${discount})`,
    formatVat: (rate, net) => `TVA ${rate} sur ${net}`,
    formatFeesWithVat: rates => `Frais de rappel, TVA ${rates} incluse`,
  },
  invoice: {
    title: 'Facture',
    draftTitle: 'Projet de facture',
    draftWatermark: 'PROJET',
    mailIntroduction:
      'Nous vous remercions de votre commande. Vous trouverez notre facture en pièce jointe.',
    nothingToPay: 'Aucun paiement n’est dû. Nous vous remercions de votre confiance.',
    formatPaymentTerms: dueDate =>
      `Veuillez régler ce montant d’ici au ${dueDate}. Nous vous remercions de votre confiance.`,
  },
  reminder: {
    levels: [
      {
        title: 'Rappel de paiement',
        formatRequest: deadline =>
          `Sauf erreur de notre part, un montant reste dû sur la facture ci-dessous. Il s’agit sans doute d’un oubli. Nous vous prions de régler ce solde d’ici au ${deadline}.`,
      },
      {
        title: '2e rappel',
        formatRequest: deadline =>
          `Malgré notre premier rappel, la facture ci-dessous n’est pas encore entièrement réglée. Veuillez verser le solde dû d’ici au ${deadline}.`,
      },
      {
        title: '3e rappel',
        formatRequest: deadline =>
          `Malgré deux rappels, la facture ci-dessous reste en souffrance. Nous vous accordons un dernier délai au ${deadline} pour verser le solde dû. Passé ce délai, nous nous réservons le droit d’engager des poursuites.`,
      },
    ],
    payments: 'Paiements reçus',
    otherCredits: 'Autres déductions',
    openAmount: 'Solde dû',
    disregardIfPaid:
      'Si votre paiement a été effectué entre-temps, veuillez ne pas tenir compte de ce rappel.',
    mailAttachmentNote: 'Vous trouverez le détail en pièce jointe.',
    formatInvoice: (number, issueDate, dueDate) =>
      `Facture ${number} du ${issueDate}, échue le ${dueDate}`,
  },
  cancellation: {
    title: 'Annulation',
    total: 'Montant annulé',
    nothingToPay: 'Nous vous prions de ne pas régler cette facture.',
    inputTaxNote:
      'La TVA facturée est également révoquée. Veuillez corriger une éventuelle déduction de l’impôt préalable.',
    formatRevocation: (number, issueDate, total) =>
      `Par la présente, nous annulons et révoquons intégralement notre facture ${number} du ${issueDate}, d’un montant de ${total}.`,
    formatCredit: amount => `Vos paiements de ${amount} sont portés à votre crédit.`,
  },
};
