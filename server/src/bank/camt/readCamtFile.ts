import {
  getSignedAmount,
  type MessageType,
  type Statement,
  type StatementBalance,
} from '@treuva/domain/bank/statement';
import { MAX_STATEMENT_PAYMENTS } from '@treuva/domain/contract/bank';
import { ApiError } from '@treuva/domain/errors/apiError';
import { isPositive } from '@treuva/domain/money';
import { normalizeIban } from '@treuva/domain/swiss/iban';
import { decodeText } from '../../files/decodeText';
import { readEntry } from './readEntry';
import { parseDate, readAmount, readCurrency, readDirection, readRequiredText } from './values';
import { findNodes, findText, parseXml, type XmlNode } from './xml';

interface CamtFile {
  messageType: MessageType;
  statements: Statement[];
}

const MESSAGE_FORMATS = [
  { messageType: 'camt.053', messageName: 'BkToCstmrStmt', statementName: 'Stmt' },
  { messageType: 'camt.054', messageName: 'BkToCstmrDbtCdtNtfctn', statementName: 'Ntfctn' },
] as const;

function readBalance(statement: XmlNode, typeCode: string): StatementBalance | null {
  const node = findNodes(statement, 'Bal').find(
    balance => findText(balance, 'Tp/CdOrPrtry/Cd') === typeCode,
  );
  if (!node) return null;
  return {
    date: parseDate('Bal/Dt', findText(node, 'Dt/Dt', 'Dt/DtTm')),
    amount: getSignedAmount({ amount: readAmount(node), direction: readDirection(node) }),
    currency: readCurrency(node, findText(statement, 'Acct/Ccy')),
  };
}

function isBooked(entry: XmlNode): boolean {
  return readRequiredText(entry, 'Sts', 'Sts/Cd', 'Sts/Prtry') === 'BOOK';
}

function readStatement(node: XmlNode, message: XmlNode): Statement {
  const header = {
    account: normalizeIban(readRequiredText(node, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id')),
    currency: findText(node, 'Acct/Ccy'),
    creationTime: findText(node, 'CreDtTm') ?? findText(message, 'GrpHdr/CreDtTm'),
  };
  const entryNodes = findNodes(node, 'Ntry');
  const entries = entryNodes.filter(isBooked).map(entry => readEntry(entry, header));
  return {
    account: header.account,
    openingBalance: readBalance(node, 'OPBD') ?? readBalance(node, 'PRCD'),
    closingBalance: readBalance(node, 'CLBD'),
    entries: entries.filter(entry => isPositive(entry.amount)),
    pendingCount: entryNodes.length - entries.length,
  };
}

export function readCamtFile(bytes: Uint8Array): CamtFile {
  const text = decodeText(bytes)?.trim() ?? '';
  const format = MESSAGE_FORMATS.find(({ messageName }) => text.includes(messageName));
  if (!format) throw new ApiError('camt_format_unsupported');

  const statements = findNodes(parseXml(text), `Document/${format.messageName}`).flatMap(message =>
    findNodes(message, format.statementName).map(node => readStatement(node, message)),
  );
  if (statements.length === 0) throw new ApiError('camt_format_unsupported');
  const payments = statements.flatMap(({ entries }) => entries).flatMap(({ details }) => details);
  if (payments.length > MAX_STATEMENT_PAYMENTS) {
    throw new ApiError('camt_too_many_payments', { maxPayments: MAX_STATEMENT_PAYMENTS });
  }
  return { messageType: format.messageType, statements };
}
