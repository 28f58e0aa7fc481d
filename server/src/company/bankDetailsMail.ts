import type { User } from '@treuva/domain/contract/auth';
import type { Language } from '@treuva/domain/languages';
import { formatIban } from '@treuva/domain/swiss/iban';
import { renderMailBody, type MailBlock } from '../mail/mailBody';
import type { Mail } from '../mail/mailer';

export interface AccountChange {
  label: 'IBAN' | 'QR-IBAN';
  previousIban: string | null;
  iban: string | null;
}

interface BankDetailsChange {
  companyName: string;
  changedBy: User;
  accountChanges: AccountChange[];
}

interface BankDetailsTexts {
  formatSubject: (companyName: string) => string;
  formatIntro: (author: string) => string;
  warning: string;
  before: string;
  now: string;
}

const TEXTS: Record<Language, BankDetailsTexts> = {
  de: {
    formatSubject: company => `Bankverbindung von ${company} geändert`,
    formatIntro: author => `${author} hat das Konto geändert, das auf neuen Rechnungen steht.`,
    warning:
      'Falls Sie das nicht erwartet haben, prüfen Sie in Treuva sofort die Einstellungen und das Team.',
    before: 'bisher',
    now: 'neu',
  },
  fr: {
    formatSubject: company => `Coordonnées bancaires de ${company} modifiées`,
    formatIntro: author => `${author} a modifié le compte qui figure sur les nouvelles factures.`,
    warning:
      'Si ce changement est inattendu, vérifiez sans attendre les paramètres et l’équipe dans Treuva.',
    before: 'ancien',
    now: 'nouveau',
  },
  it: {
    formatSubject: company => `Coordinate bancarie di ${company} modificate`,
    formatIntro: author => `${author} ha modificato il conto indicato sulle nuove fatture.`,
    warning: 'Se non se lo aspettava, controlli subito le impostazioni e il team in Treuva.',
    before: 'precedente',
    now: 'nuovo',
  },
  en: {
    formatSubject: company => `Bank details of ${company} changed`,
    formatIntro: author => `${author} changed the account that is printed on new invoices.`,
    warning: 'If you did not expect this, check the settings and the team in Treuva right away.',
    before: 'previous',
    now: 'new',
  },
};

function formatOptionalIban(iban: string | null): string {
  return iban ? formatIban(iban) : '–';
}

export function formatAccountChange({ label, previousIban, iban }: AccountChange): string {
  return `${label}: ${formatOptionalIban(previousIban)} → ${formatOptionalIban(iban)}`;
}

export function createBankDetailsMail(
  { email, language }: Pick<User, 'email' | 'language'>,
  { companyName, changedBy, accountChanges }: BankDetailsChange,
): Mail {
  const texts = TEXTS[language];
  const subject = texts.formatSubject(companyName);
  const tables = accountChanges.map(({ label, previousIban, iban }): MailBlock => ({
    type: 'table',
    rows: [
      [`${label} (${texts.before})`, formatOptionalIban(previousIban)],
      [`${label} (${texts.now})`, formatOptionalIban(iban)],
    ],
  }));
  const blocks: MailBlock[] = [
    { type: 'paragraph', text: texts.formatIntro(`${changedBy.displayName} (${changedBy.email})`) },
    ...tables,
    { type: 'paragraph', text: texts.warning },
  ];
  return { to: email, subject, ...renderMailBody({ language, heading: subject, blocks }) };
}
