import { defineText } from '../books/localizedText';
import type { Language } from '../languages';

/** Shared by the screen and the PDF. */
// prettier-ignore
const VAT_LABELS = {
  title: defineText('MWST-Abrechnung', 'Décompte TVA', 'Rendiconto IVA', 'VAT return'),
  correctionTitle: defineText('MWST-Korrekturabrechnung', 'Décompte TVA rectificatif', 'Rendiconto IVA di correzione', 'Corrected VAT return'),
  method: defineText('Effektive Methode, vereinbarte Entgelte', 'Méthode effective, contre-prestations convenues', 'Metodo effettivo, controprestazioni convenute', 'Effective method, agreed consideration'),
  otherFigures: defineText(
    'Nicht berechnet werden die Ziffern 205, 225, 280, 383 (Bezugsteuer), 410 bis 420, 900 und 910. Ergänzen Sie diese bei Bedarf im Portal der ESTV.',
    'Les chiffres 205, 225, 280, 383 (impôt sur les acquisitions), 410 à 420, 900 et 910 ne sont pas calculés. Complétez-les au besoin dans le portail de l’AFC.',
    'Le cifre 205, 225, 280, 383 (imposta sull’acquisto), da 410 a 420, 900 e 910 non vengono calcolate. Se necessario, le completi nel portale dell’AFC.',
    'Figures 205, 225, 280, 383 (acquisition tax), 410 to 420, 900 and 910 are not calculated. Add them in the tax portal if they apply.',
  ),
  figure: defineText('Ziffer', 'Chiffre', 'Cifra', 'Figure'),
  turnover: defineText('Umsatz', 'Chiffre d’affaires', 'Cifra d’affari', 'Turnover'),
  tax: defineText('Steuer', 'Impôt', 'Imposta', 'Tax'),
  turnoverSection: defineText('Umsatz', 'Chiffre d’affaires', 'Cifra d’affari', 'Turnover'),
  taxSection: defineText('Steuerberechnung', 'Calcul de l’impôt', 'Calcolo dell’imposta', 'Tax calculation'),
  inputTaxSection: defineText('Vorsteuer', 'Impôt préalable', 'Imposta precedente', 'Input tax'),

  '200': defineText('Total der vereinbarten Entgelte', 'Total des contre-prestations convenues', 'Totale delle controprestazioni convenute', 'Total agreed consideration'),
  '220': defineText('Steuerbefreite Leistungen (Exporte)', 'Prestations exonérées (exportations)', 'Prestazioni esenti (esportazioni)', 'Exports'),
  '221': defineText('Leistungen im Ausland', 'Prestations fournies à l’étranger', 'Prestazioni all’estero', 'Supplies abroad'),
  '230': defineText('Von der Steuer ausgenommene Leistungen', 'Prestations exclues du champ de l’impôt', 'Prestazioni escluse dall’imposta', 'Exempt supplies'),
  '235': defineText('Entgeltsminderungen', 'Diminutions de la contre-prestation', 'Diminuzioni della controprestazione', 'Reductions of consideration'),
  '289': defineText('Total Abzüge', 'Total des déductions', 'Totale delle deduzioni', 'Total deductions'),
  '299': defineText('Steuerbarer Gesamtumsatz', 'Chiffre d’affaires imposable', 'Cifra d’affari imponibile', 'Taxable turnover'),
  '303': defineText('Normalsatz 8.1%', 'Taux normal 8.1%', 'Aliquota normale 8.1%', 'Standard rate 8.1%'),
  '313': defineText('Reduzierter Satz 2.6%', 'Taux réduit 2.6%', 'Aliquota ridotta 2.6%', 'Reduced rate 2.6%'),
  '343': defineText('Beherbergung 3.8%', 'Hébergement 3.8%', 'Settore alberghiero 3.8%', 'Accommodation 3.8%'),
  '399': defineText('Total geschuldete Steuer', 'Total de l’impôt dû', 'Totale dell’imposta dovuta', 'Total tax owed'),
  '400': defineText('Material und Dienstleistungen', 'Matériel et prestations de services', 'Materiale e prestazioni di servizi', 'Materials and services'),
  '405': defineText('Investitionen und übriger Betriebsaufwand', 'Investissements et autres charges d’exploitation', 'Investimenti e altri costi d’esercizio', 'Investments and other operating costs'),
  '479': defineText('Total Vorsteuer', 'Total de l’impôt préalable', 'Totale dell’imposta precedente', 'Total input tax'),
  '500': defineText('Zu bezahlender Betrag', 'Montant à payer', 'Importo da versare', 'Amount to pay'),
  '510': defineText('Guthaben', 'Solde en votre faveur', 'Credito a suo favore', 'Credit'),
  unassigned: defineText('Umsatz zu 0% ohne Grund', 'Chiffre d’affaires à 0% sans motif', 'Cifra d’affari allo 0% senza motivo', 'Turnover at 0% without a reason'),
  excluded: defineText('Direkt auf MWST-Konten gebucht', 'Passé directement sur les comptes TVA', 'Registrato direttamente sui conti IVA', 'Posted directly to VAT accounts'),
};

export type VatLabel = keyof typeof VAT_LABELS;

export function getVatLabel(key: VatLabel, language: Language): string {
  return VAT_LABELS[key][language];
}
