import type { JournalListRow } from '../contract/books';
import type { Language } from '../languages';
import { defineText } from './localizedText';

const ENTRY_LABELS = {
  invoice: defineText('Rechnung', 'Facture', 'Fattura', 'Invoice'),
  payment: defineText('Zahlung', 'Paiement', 'Pagamento', 'Payment'),
  manual: defineText(
    'Manuelle Buchung',
    'Écriture manuelle',
    'Registrazione manuale',
    'Manual entry',
  ),
  credit: defineText('Kundenguthaben', 'Avoir client', 'Avere del cliente', 'Customer credit'),
  expense: defineText('Ausgabe', 'Dépense', 'Spesa', 'Expense'),
  opening: defineText('Eröffnung', 'Ouverture', 'Apertura', 'Opening balance'),
  bank: defineText('Bankbewegung', 'Mouvement bancaire', 'Movimento bancario', 'Bank transaction'),
  vat: defineText('MWST-Abrechnung', 'Décompte TVA', 'Rendiconto IVA', 'VAT return'),
  fee: defineText('Mahngebühr', 'Frais de rappel', 'Spese di sollecito', 'Reminder fee'),
  write_off: defineText('Ausbuchung', 'Passage en perte', 'Stralcio', 'Write-off'),
  reversal: defineText('Storno', 'Extourne', 'Storno', 'Reversal'),
  correction: defineText('Korrektur', 'Correction', 'Correzione', 'Correction'),
};

export function getEntryLabel(type: keyof typeof ENTRY_LABELS, language: Language): string {
  return ENTRY_LABELS[type][language];
}

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function getPrefix(row: JournalListRow, language: Language): string | null {
  if (row.reversesRowId) return getEntryLabel('reversal', language);
  return row.correctsEntryId && getEntryLabel('correction', language);
}

/** Describes an entry from any of its rows, as in "Reversal · Payment RE-00001" and "Keller AG". */
export function describeEntry(row: JournalListRow, language: Language) {
  const { netKind, sourceType, invoiceNumber, contactName, note } = row;
  const type = netKind === 'fee' || netKind === 'write_off' ? netKind : sourceType;
  const source = joinParts([getEntryLabel(type, language), invoiceNumber], ' ');
  return {
    title: joinParts([getPrefix(row, language), source], ' · '),
    detail: joinParts([contactName, note], ' · '),
  };
}

/** Returns the description on one line, for exports. */
export function formatEntryText(row: JournalListRow, language: Language): string {
  const { title, detail } = describeEntry(row, language);
  return joinParts([title, detail], ' · ');
}
