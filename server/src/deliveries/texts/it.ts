import type { DocumentTexts } from './documentTexts';

export const ITALIAN_TEXTS: DocumentTexts = {
  greeting: 'Gentili signore, egregi signori,',
  signOff: 'Cordiali saluti',
  labels: {
    date: 'Data',
    invoiceNumber: 'Numero fattura',
    invoiceDate: 'Data fattura',
    serviceDate: 'Data prestazione',
    servicePeriod: 'Periodo prestazione',
    payableBy: 'Pagabile entro il',
    account: 'Conto',
    reference: 'Riferimento',
  },
  columns: {
    position: 'Pos.',
    description: 'Descrizione',
    quantity: 'Quantità',
    unitPrice: 'Prezzo',
    discount: 'Sconto',
    vat: 'IVA',
    amount: 'Importo CHF',
  },
  totals: {
    subtotal: 'Subtotale',
    rounding: 'Arrotondamento',
    total: 'Totale',
    totalWithVat: 'Totale IVA inclusa',
    fees: 'Spese di sollecito',
    formatDiscountedSubtotal: discount => `Subtotale (dopo sconto di ${discount})`,
    formatVat: (rate, net) => `IVA ${rate} su ${net}`,
    formatFeesWithVat: rates => `Spese di sollecito, IVA ${rates} inclusa`,
  },
  invoice: {
    title: 'Fattura',
    draftTitle: 'Bozza di fattura',
    draftWatermark: 'BOZZA',
    mailIntroduction: 'vi ringraziamo per l’incarico. In allegato trovate la nostra fattura.',
    nothingToPay: 'Non è dovuto alcun pagamento. Vi ringraziamo per la fiducia.',
    formatPaymentTerms: dueDate =>
      `Vi preghiamo di versare l’importo entro il ${dueDate}. Vi ringraziamo per la fiducia.`,
  },
  reminder: {
    levels: [
      {
        title: 'Promemoria di pagamento',
        formatRequest: deadline =>
          `per la seguente fattura risulta ancora un importo scoperto. Si tratta certamente di una svista. Vi preghiamo di provvedere al pagamento entro il ${deadline}.`,
      },
      {
        title: '2° sollecito',
        formatRequest: deadline =>
          `nonostante il nostro promemoria, la seguente fattura non è ancora stata saldata. Vi preghiamo di versare l’importo scoperto entro il ${deadline}.`,
      },
      {
        title: '3° sollecito',
        formatRequest: deadline =>
          `nonostante due solleciti, la seguente fattura è ancora scoperta. Vi invitiamo per l’ultima volta a versare l’importo entro il ${deadline}. Trascorso tale termine, ci riserviamo di avviare una procedura esecutiva.`,
      },
    ],
    payments: 'Pagamenti ricevuti',
    otherCredits: 'Altri accrediti',
    openAmount: 'Importo scoperto',
    disregardIfPaid:
      'Se nel frattempo avete già pagato, vi preghiamo di ignorare questa comunicazione.',
    mailAttachmentNote: 'Trovate i dettagli in allegato.',
    formatInvoice: (number, issueDate, dueDate) =>
      `Fattura ${number} del ${issueDate}, scaduta il ${dueDate}`,
  },
  cancellation: {
    title: 'Annullamento',
    total: 'Importo annullato',
    nothingToPay: 'Vi preghiamo di non pagare questa fattura.',
    inputTaxNote:
      'Anche l’IVA indicata è revocata. Vi preghiamo di correggere un’eventuale deduzione dell’imposta precedente.',
    formatRevocation: (number, issueDate, total) =>
      `con la presente annulliamo e revochiamo integralmente la nostra fattura ${number} del ${issueDate}, per un importo di ${total}.`,
    formatCredit: amount => `I pagamenti già effettuati, pari a ${amount}, vi sono accreditati.`,
  },
};
