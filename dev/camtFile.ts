import { getSignedAmount, type Direction, type MessageType } from '@treuva/domain/bank/statement';
import type { CalendarDate } from '@treuva/domain/dates';
import {
  getAbsoluteMoney,
  isNegative,
  subtractMoney,
  sumMoney,
  type Money,
} from '@treuva/domain/money';
import escapeXml from 'escape-html';
import { SAMPLE_COMPANY } from './accounts';
import type { FileToUpload } from './apiClient';

interface CamtPayment {
  amount: Money;
  reference?: string | null;
  counterparty?: string | null;
  text?: string | null;
}

interface EntryOptions {
  /** A credit by default. */
  direction?: Direction;
  /** The statement's date by default. */
  date?: CalendarDate;
  /** Unique by default. Null leaves it out. */
  bankReference?: string | null;
  currency?: string;
  isPending?: boolean;
  isReversal?: boolean;
  /** Reports only the total, as a camt.053 does when a camt.054 has the details. */
  omitsDetails?: boolean;
}

/** One payment, or a batch of `payments`. */
export type CamtEntry = EntryOptions & (CamtPayment | { payments: CamtPayment[] });

export interface CamtOptions {
  date: CalendarDate;
  iban?: string;
  /** camt.053 by default. */
  messageType?: MessageType;
  version?: '04' | '08';
  /** The sum of the booked entries by default. */
  closingBalance?: Money;
}

/** Wraps `content` in each element of `path`, such as `BookgDt/Dt`. Empty content is left out. */
function buildElement(path: string, ...content: string[]): string {
  return path
    .split('/')
    .reduceRight((xml, name) => xml && `<${name}>${xml}</${name}>`, content.join(''));
}

function buildAmount(amount: Money, direction: Direction = 'credit', currency = 'CHF'): string {
  const indicator = buildElement('CdtDbtInd', direction === 'credit' ? 'CRDT' : 'DBIT');
  return `<Amt Ccy="${currency}">${amount}</Amt>${indicator}`;
}

function buildReference(reference: string): string {
  const type = reference.startsWith('RF')
    ? buildElement('Cd', 'SCOR')
    : buildElement('Prtry', 'QRR');
  return buildElement(
    'Strd/CdtrRefInf',
    buildElement('Tp/CdOrPrtry', type),
    buildElement('Ref', reference),
  );
}

function buildPayment(payment: CamtPayment, entry: CamtEntry, { version }: CamtOptions): string {
  const role = entry.direction === 'debit' ? 'Cdtr' : 'Dbtr';
  const namePath = `RltdPties/${role}/${version === '04' ? 'Nm' : 'Pty/Nm'}`;
  return buildElement(
    'TxDtls',
    buildAmount(payment.amount, entry.direction, entry.currency),
    buildElement(namePath, escapeXml(payment.counterparty ?? '')),
    buildElement(
      'RmtInf',
      buildElement('Ustrd', escapeXml(payment.text ?? '')),
      payment.reference ? buildReference(payment.reference) : '',
    ),
  );
}

function listPayments(entry: CamtEntry): CamtPayment[] {
  return 'payments' in entry ? entry.payments : [entry];
}

function sumPayments(entry: CamtEntry): Money {
  return sumMoney(listPayments(entry).map(payment => payment.amount));
}

function generateId(): string {
  return crypto.randomUUID().replaceAll('-', '');
}

function buildEntry(entry: CamtEntry, options: CamtOptions): string {
  const { date = options.date, bankReference = generateId() } = entry;
  const payments = listPayments(entry);
  const details = entry.omitsDetails
    ? []
    : payments.map(payment => buildPayment(payment, entry, options));
  return buildElement(
    'Ntry',
    buildAmount(sumPayments(entry), entry.direction, entry.currency),
    buildElement('RvslInd', entry.isReversal ? 'true' : ''),
    buildElement(options.version === '04' ? 'Sts' : 'Sts/Cd', entry.isPending ? 'PDNG' : 'BOOK'),
    buildElement('BookgDt/Dt', date),
    buildElement('AcctSvcrRef', bankReference ?? ''),
    '<BkTxCd/>',
    buildElement('NtryDtls', buildElement('Btch/NbOfTxs', String(payments.length)), ...details),
  );
}

export function sumBookedEntries(entries: readonly CamtEntry[]): Money {
  return sumMoney(
    entries
      .filter(entry => !entry.isPending)
      .map(entry =>
        getSignedAmount({ amount: sumPayments(entry), direction: entry.direction ?? 'credit' }),
      ),
  );
}

function buildBalances(entries: readonly CamtEntry[], options: CamtOptions): string {
  const turnover = sumBookedEntries(entries);
  const { date, closingBalance = turnover } = options;
  const buildBalance = (typeCode: string, balance: Money) =>
    buildElement(
      'Bal',
      buildElement('Tp/CdOrPrtry/Cd', typeCode),
      buildAmount(getAbsoluteMoney(balance), isNegative(balance) ? 'debit' : 'credit'),
      buildElement('Dt/Dt', date),
    );
  return (
    buildBalance('OPBD', subtractMoney(closingBalance, turnover)) +
    buildBalance('CLBD', closingBalance)
  );
}

export function createCamtFile(entries: readonly CamtEntry[], options: CamtOptions): FileToUpload {
  const { date, iban = SAMPLE_COMPANY.iban, messageType = 'camt.053', version = '08' } = options;
  const isStatement = messageType === 'camt.053';
  const creationTime = buildElement('CreDtTm', `${date}T22:00:00`);
  const statement = buildElement(
    isStatement ? 'Stmt' : 'Ntfctn',
    buildElement('Id', generateId()),
    creationTime,
    buildElement('Acct/Id/IBAN', iban),
    isStatement ? buildBalances(entries, options) : '',
    ...entries.map(entry => buildEntry(entry, options)),
  );
  const message = buildElement(
    isStatement ? 'BkToCstmrStmt' : 'BkToCstmrDbtCdtNtfctn',
    buildElement('GrpHdr', buildElement('MsgId', generateId()), creationTime),
    statement,
  );
  const namespace = `urn:iso:std:iso:20022:tech:xsd:${messageType}.001.${version}`;
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n<Document xmlns="${namespace}">${message}</Document>`;
  return { fileName: `${messageType}_${date}.xml`, bytes: Buffer.from(xml) };
}
