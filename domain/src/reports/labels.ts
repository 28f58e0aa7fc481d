import { defineText } from '../books/localizedText';
import type { Language } from '../languages';

/** Shared by the screens and the exported files, so that both use the same words. */
// prettier-ignore
const REPORT_LABELS = {
  incomeStatement: defineText('Erfolgsrechnung', 'Compte de résultat', 'Conto economico', 'Income statement'),
  balanceSheet: defineText('Bilanz', 'Bilan', 'Bilancio', 'Balance sheet'),
  trialBalance: defineText('Saldenliste', 'Balance des comptes', 'Bilancio di verifica', 'Trial balance'),
  agedReceivables: defineText('Debitoren nach Fälligkeit', 'Débiteurs par échéance', 'Debitori per scadenza', 'Aged receivables'),
  accountLedger: defineText('Kontoblatt', 'Extrait de compte', 'Scheda conto', 'Account ledger'),
  journal: defineText('Journal', 'Journal', 'Giornale', 'Journal'),

  netSales: defineText('Nettoerlöse aus Lieferungen und Leistungen', 'Produits nets des ventes de biens et de services', 'Ricavi netti da forniture e prestazioni', 'Net sales of goods and services'),
  inventoryChange: defineText('Bestandesänderungen', 'Variation des stocks', 'Variazione delle scorte', 'Change in inventories'),
  materials: defineText('Materialaufwand', 'Charges de matériel', 'Costi del materiale', 'Cost of materials'),
  staff: defineText('Personalaufwand', 'Charges de personnel', 'Costi del personale', 'Staff costs'),
  otherOperatingExpenses: defineText('Übriger betrieblicher Aufwand', 'Autres charges d’exploitation', 'Altri costi d’esercizio', 'Other operating expenses'),
  depreciation: defineText('Abschreibungen und Wertberichtigungen', 'Amortissements et corrections de valeur', 'Ammortamenti e rettifiche di valore', 'Depreciation and impairment'),
  operatingResult: defineText('Betriebsergebnis (EBIT)', 'Résultat d’exploitation (EBIT)', 'Risultato operativo (EBIT)', 'Operating result (EBIT)'),
  financialExpenses: defineText('Finanzaufwand', 'Charges financières', 'Costi finanziari', 'Financial expenses'),
  financialIncome: defineText('Finanzertrag', 'Produits financiers', 'Ricavi finanziari', 'Financial income'),
  nonOperatingItems: defineText('Betriebsfremder Aufwand und Ertrag', 'Charges et produits hors exploitation', 'Costi e ricavi estranei all’esercizio', 'Non-operating expenses and income'),
  extraordinaryItems: defineText('Ausserordentlicher oder periodenfremder Aufwand und Ertrag', 'Charges et produits exceptionnels ou hors période', 'Costi e ricavi straordinari o di altri periodi', 'Extraordinary or prior-period items'),
  resultBeforeTaxes: defineText('Ergebnis vor Steuern', 'Résultat avant impôts', 'Risultato prima delle imposte', 'Result before taxes'),
  directTaxes: defineText('Direkte Steuern', 'Impôts directs', 'Imposte dirette', 'Direct taxes'),
  result: defineText('Gewinn oder Verlust', 'Bénéfice ou perte', 'Utile o perdita', 'Profit or loss'),

  assets: defineText('Aktiven', 'Actifs', 'Attivi', 'Assets'),
  cash: defineText('Flüssige Mittel', 'Trésorerie', 'Liquidità', 'Cash and cash equivalents'),
  tradeReceivables: defineText('Forderungen aus Lieferungen und Leistungen', 'Créances résultant de ventes et de prestations', 'Crediti da forniture e prestazioni', 'Trade receivables'),
  otherReceivables: defineText('Übrige kurzfristige Forderungen', 'Autres créances à court terme', 'Altri crediti a breve termine', 'Other short-term receivables'),
  inventories: defineText('Vorräte und nicht fakturierte Dienstleistungen', 'Stocks et prestations non facturées', 'Scorte e prestazioni non fatturate', 'Inventories and unbilled services'),
  prepayments: defineText('Aktive Rechnungsabgrenzungen', 'Actifs de régularisation', 'Ratei e risconti attivi', 'Prepayments and accrued income'),
  currentAssets: defineText('Umlaufvermögen', 'Actif circulant', 'Attivo circolante', 'Current assets'),
  financialAssets: defineText('Finanzanlagen', 'Immobilisations financières', 'Immobilizzazioni finanziarie', 'Financial assets'),
  participations: defineText('Beteiligungen', 'Participations', 'Partecipazioni', 'Participations'),
  tangibleAssets: defineText('Sachanlagen', 'Immobilisations corporelles', 'Immobilizzazioni materiali', 'Tangible assets'),
  intangibleAssets: defineText('Immaterielle Werte', 'Immobilisations incorporelles', 'Immobilizzazioni immateriali', 'Intangible assets'),
  unpaidCapital: defineText('Nicht einbezahltes Kapital', 'Capital non libéré', 'Capitale non versato', 'Unpaid capital'),
  fixedAssets: defineText('Anlagevermögen', 'Actif immobilisé', 'Attivo fisso', 'Fixed assets'),
  totalAssets: defineText('Total Aktiven', 'Total des actifs', 'Totale attivi', 'Total assets'),

  liabilitiesAndEquity: defineText('Passiven', 'Passifs', 'Passivi', 'Liabilities and equity'),
  tradePayables: defineText('Verbindlichkeiten aus Lieferungen und Leistungen', 'Dettes résultant d’achats et de prestations', 'Debiti per forniture e prestazioni', 'Trade payables'),
  shortTermLoans: defineText('Kurzfristige verzinsliche Verbindlichkeiten', 'Dettes à court terme portant intérêt', 'Debiti onerosi a breve termine', 'Short-term interest-bearing liabilities'),
  otherShortTermLiabilities: defineText('Übrige kurzfristige Verbindlichkeiten', 'Autres dettes à court terme', 'Altri debiti a breve termine', 'Other short-term liabilities'),
  accruals: defineText('Passive Rechnungsabgrenzungen', 'Passifs de régularisation', 'Ratei e risconti passivi', 'Accruals and deferred income'),
  shortTermLiabilities: defineText('Kurzfristiges Fremdkapital', 'Capitaux étrangers à court terme', 'Capitale di terzi a breve termine', 'Short-term liabilities'),
  longTermLoans: defineText('Langfristige verzinsliche Verbindlichkeiten', 'Dettes à long terme portant intérêt', 'Debiti onerosi a lungo termine', 'Long-term interest-bearing liabilities'),
  otherLongTermLiabilities: defineText('Übrige langfristige Verbindlichkeiten', 'Autres dettes à long terme', 'Altri debiti a lungo termine', 'Other long-term liabilities'),
  provisions: defineText('Rückstellungen', 'Provisions', 'Accantonamenti', 'Provisions'),
  longTermLiabilities: defineText('Langfristiges Fremdkapital', 'Capitaux étrangers à long terme', 'Capitale di terzi a lungo termine', 'Long-term liabilities'),
  capital: defineText('Kapital', 'Capital', 'Capitale', 'Capital'),
  capitalReserve: defineText('Gesetzliche Kapitalreserve', 'Réserve légale issue du capital', 'Riserva legale da capitale', 'Statutory capital reserve'),
  profitReserve: defineText('Gesetzliche Gewinnreserve', 'Réserve légale issue du bénéfice', 'Riserva legale da utili', 'Statutory retained earnings'),
  voluntaryReserves: defineText('Freiwillige Gewinnreserven', 'Réserves facultatives', 'Riserve facoltative da utili', 'Voluntary retained earnings'),
  ownShares: defineText('Eigene Kapitalanteile', 'Propres parts du capital', 'Proprie quote del capitale', 'Own shares'),
  carriedForward: defineText('Gewinn- oder Verlustvortrag', 'Bénéfice ou perte reporté', 'Utile o perdita riportati', 'Profit or loss carried forward'),
  openingDifference: defineText('Saldo der Eröffnung', 'Solde d’ouverture', 'Saldo di apertura', 'Opening balance equity'),
  yearResult: defineText('Jahresgewinn oder Jahresverlust', 'Bénéfice ou perte de l’exercice', 'Utile o perdita d’esercizio', 'Profit or loss for the year'),
  equity: defineText('Eigenkapital', 'Capitaux propres', 'Capitale proprio', 'Equity'),
  totalLiabilitiesAndEquity: defineText('Total Passiven', 'Total des passifs', 'Totale passivi', 'Total liabilities and equity'),

  notDue: defineText('Nicht fällig', 'Non échu', 'Non scaduto', 'Not due'),
  overdue1To30: defineText('1–30 Tage', '1–30 jours', '1–30 giorni', '1–30 days'),
  overdue31To60: defineText('31–60 Tage', '31–60 jours', '31–60 giorni', '31–60 days'),
  overdue61To90: defineText('61–90 Tage', '61–90 jours', '61–90 giorni', '61–90 days'),
  overdueOver90: defineText('Über 90 Tage', 'Plus de 90 jours', 'Oltre 90 giorni', 'Over 90 days'),

  amountsInChf: defineText('Beträge in CHF', 'Montants en CHF', 'Importi in CHF', 'Amounts in CHF'),
  currentPeriod: defineText('Periode', 'Période', 'Periodo', 'Period'),
  previousYear: defineText('Vorjahr', 'Année préc.', 'Anno prec.', 'Last year'),
  customer: defineText('Kunde', 'Client', 'Cliente', 'Customer'),
  account: defineText('Konto', 'Compte', 'Conto', 'Account'),
  counterAccount: defineText('Gegenkonto', 'Contrepartie', 'Contropartita', 'Contra'),
  date: defineText('Datum', 'Date', 'Data', 'Date'),
  entryNo: defineText('Nr.', 'N°', 'N.', 'No.'),
  description: defineText('Buchungstext', 'Libellé', 'Descrizione', 'Description'),
  openingBalance: defineText('Anfangssaldo', 'Solde initial', 'Saldo iniziale', 'Opening balance'),
  debit: defineText('Soll', 'Débit', 'Dare', 'Debit'),
  credit: defineText('Haben', 'Crédit', 'Avere', 'Credit'),
  balance: defineText('Saldo', 'Solde', 'Saldo', 'Balance'),
  closingBalance: defineText('Schlusssaldo', 'Solde final', 'Saldo finale', 'Closing balance'),
  amount: defineText('Betrag', 'Montant', 'Importo', 'Amount'),
  vatRate: defineText('MWST-Satz', 'Taux de TVA', 'Aliquota IVA', 'VAT rate'),
  total: defineText('Total', 'Total', 'Totale', 'Total'),
};

export type ReportLabel = keyof typeof REPORT_LABELS;

export function getReportLabel(key: ReportLabel, language: Language): string {
  return REPORT_LABELS[key][language];
}
