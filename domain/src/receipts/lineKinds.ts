import { foldText } from '../foldText';

/** What the amount on a line means. */
export type LineKind =
  | 'grandTotal'
  | 'total'
  | 'amount'
  | 'subtotal'
  | 'tax'
  | 'payment'
  | 'change'
  | 'adjustment'
  | 'other';

/**
 * Compiles alternatives into a pattern for labels. They are folded as labels are, and a space is
 * optional because OCR drops spaces.
 */
export function createLabelPattern(...alternatives: string[]): RegExp {
  return new RegExp(foldText(alternatives.join('|')).replaceAll(' ', ' ?'));
}

/** Returns the folded words of `text`. A 0 or 1 within a word is a misread letter. */
export function toLabel(text: string): string {
  return foldText(text)
    .replace(/(?<=[a-z])[01](?![.,]?\d)/g, digit => (digit === '0' ? 'o' : 'l'))
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

// Receipt printers draw a narrow W, which OCR reads as U, H or N.
const TAX = String.raw`m[wuhn]st|mehrwertst|steuer|(\b|total)(ust|t ?[vu] ?a|iva|vat|[ghp]st|tps|tvq|tax|taxes?|imposta)\b`;
const INCLUDING = String.raw`(in[ck]l[a-z]*|\binc|\bmit|\bavec|with|after)( of)?`;
const TOTAL = String.raw`tota[li]|\botal|\btot\b|su[mn][mn]e|gesamt|somme`;

/** The first match decides, so the specific labels come before the general ones. */
const KIND_PATTERNS: [LineKind, RegExp][] = [
  [
    'change',
    createLabelPattern(
      String.raw`rückgeld|zurück|retour|wechselgeld|herausgeld|rendu|monnaie|\bresto\b|\bchange`,
    ),
  ],
  [
    'subtotal',
    createLabelPattern(
      String.raw`zwischen|\bzw (su|to)|sub tot|sous tot|\bs total|übertrag|imponibile`,
    ),
  ],
  [
    'grandTotal',
    createLabelPattern(
      `(${TOTAL}|betrag|netto|preis|amount|\\bamt|montant|importo).*${INCLUDING} (${TAX}|vat|gst|tva|iva)`,
      `(${TOTAL}|montant|importo).*(t t c|(tva|iva) (inclus|compr))`,
    ),
  ],
  [
    'subtotal',
    createLabelPattern(String.raw`ex[ck]l|\bohne\b|\bhors|(\b|total)h t\b|esclus|before`),
  ],
  ['tax', createLabelPattern(TAX)],
  [
    'grandTotal',
    createLabelPattern(
      'zu (be)?zahlen|(rechnungs|end|zahl|gesamt)(betrag|summe|total)',
      String.raw`à payer|à régler|total général|da pagare|totale (complessivo|dovuto|fattura)`,
      String.raw`(grand|final|rounded|nett) total|total (rounded|after)|(total|amount|balance|montant) (due\b|payable)|due payable`,
    ),
  ],
  [
    'adjustment',
    createLabelPattern(
      'rabatt|skonto|erspar|sparen|gespart|vergünstig|punkte|rundung|trinkgeld|anzahl|umsatz|guthaben',
      String.raw`remise|rabais|réduction|économi|avantage|arrondi|pourboire|sconto|risparmi|arrotond|punti|mancia`,
      String.raw`discount|\bdisc\b|saving|saved|points|rounding|round adj|\btip\b|gratuity`,
    ),
  ],
  // Some tills print this before VAT and others after it.
  ['amount', createLabelPattern('net total')],
  ['subtotal', createLabelPattern(String.raw`netto|\bnet\b`)],
  [
    'payment',
    createLabelPattern(String.raw`(\b|total)eft|gegeben|erhalten|tender|\bpaid|received`),
  ],
  ['total', createLabelPattern(TOTAL)],
  [
    'payment',
    createLabelPattern(
      String.raw`\bbar(geld)?\b|zahlung|bezahlt|karte|lastschrift|\bec\b|twint|postfinance`,
      String.raw`espèces|carte|\bcb\b|paiement|comptant|contant[ei]|carta|pagamento|pagato|bancomat`,
      'cash|card|payment|visa|maestro|amex|debit|credit|v pay',
    ),
  ],
  [
    'amount',
    createLabelPattern(
      String.raw`betrag|brutto|preis|montant|\bprix|\bttc|importo|prezzo|amount|price|\bfare`,
    ),
  ],
];

export function classifyLabel(label: string): LineKind {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'other';
}
