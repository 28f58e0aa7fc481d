import type { PaymentChoice } from '@treuva/domain/expenses/expense';
import type { VatRate } from '@treuva/domain/vatRates';

export interface RecurringPurchase {
  supplier: string;
  description: string;
  account: string;
  vatRate: VatRate | null;
  paymentMethod: PaymentChoice;
  dayOfMonth: number;
  /** Every month by default. */
  intervalMonths?: number;
  /** The bounds of the gross amount in francs. */
  range: [min: number, max: number];
}

/** Every supplier is invented. */
// prettier-ignore
export const RECURRING_PURCHASES: RecurringPurchase[] = [
  { supplier: 'Josefshof Liegenschaften AG', description: 'Mietzins Atelier', account: '6000', vatRate: null, paymentMethod: 'bank', dayOfMonth: 1, range: [2450, 2450] },
  { supplier: 'Pixelalp Software GmbH', description: 'Lizenzen und Hosting', account: '6570', vatRate: '8.1', paymentMethod: 'bank', dayOfMonth: 3, range: [389, 389] },
  { supplier: 'Gipfelnetz Telecom AG', description: 'Internet und Mobilabo', account: '6510', vatRate: '8.1', paymentMethod: 'bank', dayOfMonth: 6, range: [179, 215] },
  { supplier: 'Firnwald Versicherungen AG', description: 'Betriebshaftpflicht', account: '6300', vatRate: null, paymentMethod: 'bank', dayOfMonth: 8, intervalMonths: 3, range: [412, 412] },
  { supplier: 'Textwerkstatt Caduff', description: 'Texte und Korrektorat', account: '4400', vatRate: '8.1', paymentMethod: 'unpaid', dayOfMonth: 10, range: [1300, 1950] },
  { supplier: 'Mittelland Reisedienst AG', description: 'Billette Kundenbesuche', account: '6640', vatRate: '8.1', paymentMethod: 'bank', dayOfMonth: 14, range: [140, 320] },
  { supplier: 'Restaurant Lindenkrone', description: 'Mittagessen mit Kundschaft', account: '6640', vatRate: '8.1', paymentMethod: 'private', dayOfMonth: 18, range: [85, 190] },
  { supplier: 'Plakatwerk Aare GmbH', description: 'Inserate', account: '6600', vatRate: '8.1', paymentMethod: 'bank', dayOfMonth: 21, range: [380, 560] },
  { supplier: 'Papeterie Federkiel', description: 'Skizzenblöcke und Stifte', account: '6500', vatRate: '8.1', paymentMethod: 'cash', dayOfMonth: 23, range: [25, 70] },
  { supplier: 'Sihlstrom Energie AG', description: 'Strom', account: '6400', vatRate: '8.1', paymentMethod: 'bank', dayOfMonth: 27, range: [88, 124] },
];
