import { isCostAccount } from '../books/accounts';
import { defineText, type LocalizedText } from '../books/localizedText';

export const DEFAULT_EXPENSE_ACCOUNT = '6700';

/** Everyday names for the accounts that most receipts belong to, the most common first. */
// prettier-ignore
export const EXPENSE_CATEGORIES = [
  { account: '6500', names: defineText('Büromaterial und Porto', 'Fournitures et port', 'Cancelleria e porti', 'Office supplies and postage') },
  { account: '6640', names: defineText('Reisen und Essen', 'Déplacements et repas', 'Viaggi e pasti', 'Travel and meals') },
  { account: '6570', names: defineText('Software und IT', 'Logiciels et informatique', 'Software e informatica', 'Software and IT') },
  { account: '6510', names: defineText('Telefon und Internet', 'Téléphone et Internet', 'Telefono e Internet', 'Phone and internet') },
  { account: '6200', names: defineText('Auto und Treibstoff', 'Voiture et carburant', 'Auto e carburante', 'Car and fuel') },
  { account: '6000', names: defineText('Miete', 'Loyer', 'Affitto', 'Rent') },
  { account: '4000', names: defineText('Material für Aufträge', 'Matériel pour les mandats', 'Materiale per gli incarichi', 'Materials for jobs') },
  { account: '4200', names: defineText('Waren zum Weiterverkauf', 'Marchandises à revendre', 'Merce da rivendere', 'Goods for resale') },
  { account: '4400', names: defineText('Freelancer und Fremdarbeit', 'Freelances et sous-traitance', 'Freelance e lavori di terzi', 'Freelancers and subcontractors') },
  { account: '6600', names: defineText('Werbung', 'Publicité', 'Pubblicità', 'Advertising') },
  { account: '6300', names: defineText('Versicherungen', 'Assurances', 'Assicurazioni', 'Insurance') },
  { account: '6530', names: defineText('Treuhand und Beratung', 'Fiduciaire et conseil', 'Fiduciaria e consulenza', 'Accounting and advice') },
  { account: '6400', names: defineText('Strom und Entsorgung', 'Électricité et déchets', 'Elettricità e rifiuti', 'Electricity and waste') },
  { account: '6100', names: defineText('Reparaturen und Unterhalt', 'Réparations et entretien', 'Riparazioni e manutenzione', 'Repairs and upkeep') },
  { account: '5800', names: defineText('Weiterbildung und Team', 'Formation et équipe', 'Formazione e team', 'Training and team') },
  { account: '6360', names: defineText('Gebühren und Abgaben', 'Taxes et émoluments', 'Tasse ed emolumenti', 'Fees and permits') },
  { account: '6940', names: defineText('Bankspesen', 'Frais bancaires', 'Spese bancarie', 'Bank charges') },
  { account: '1520', names: defineText('Anschaffung: Computer', 'Investissement : ordinateurs', 'Investimento: computer', 'Investment: computers') },
  { account: '1510', names: defineText('Anschaffung: Möbel', 'Investissement : mobilier', 'Investimento: mobili', 'Investment: furniture') },
  { account: '1500', names: defineText('Anschaffung: Maschinen', 'Investissement : machines', 'Investimento: macchinari', 'Investment: machines') },
  { account: DEFAULT_EXPENSE_ACCOUNT, names: defineText('Sonstiges', 'Divers', 'Altro', 'Other') },
] as const satisfies readonly { account: string; names: LocalizedText }[];

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export function findCategory(account: string): ExpenseCategory | undefined {
  return EXPENSE_CATEGORIES.find(category => category.account === account);
}

/** Tangible and intangible fixed assets. */
export function isFixedAssetAccount(account: string): boolean {
  return /^1[5-7]/.test(account);
}

/** Whether an expense may debit `account`. */
export function isPurchaseAccount(account: string): boolean {
  return isCostAccount(account) || isFixedAssetAccount(account);
}
