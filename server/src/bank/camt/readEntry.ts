import { splitEntry, type BankEntry, type StatedDetail } from '@treuva/domain/bank/statement';
import { normalizeReference } from '@treuva/domain/swiss/reference';
import { parseDate, readAmount, readCurrency, readDirection } from './values';
import { findNodes, findText, findTexts, normalizeText, type XmlNode } from './xml';

interface StatementHeader {
  account: string;
  currency: string | null;
  creationTime: string | null;
}

type EntryHeader = Omit<BankEntry, 'details'>;

const DETAIL_AMOUNT_PATHS = [
  'Amt',
  'AmtDtls/TxAmt/Amt',
  'AmtDtls/CntrValAmt/Amt',
  'AmtDtls/InstdAmt/Amt',
];
/** PostFinance adds processing codes to the remittance text. */
const PROCESSING_CODE_PATTERN = /^\?(REJECT|ERROR)\?/;

/** A reversal keeps the parties of the original payment, so their roles are swapped. */
function readCounterparty(node: XmlNode, { direction, isReversal }: EntryHeader): string | null {
  const [role, otherRole] = direction === 'credit' ? ['Dbtr', 'Cdtr'] : ['Cdtr', 'Dbtr'];
  const parties = isReversal ? [otherRole, role] : [`Ultmt${role}`, role];
  const paths = parties.flatMap(party => [`RltdPties/${party}/Pty/Nm`, `RltdPties/${party}/Nm`]);
  return findText(node, ...paths);
}

/** A payment with several references is for no single invoice, so they become part of its text. */
function readRemittance(node: XmlNode): Pick<StatedDetail, 'reference' | 'text'> {
  const references = findTexts(node, 'RmtInf/Strd/CdtrRefInf/Ref').map(normalizeReference);
  const isAmbiguous = new Set(references).size > 1;
  const messages = findTexts(node, 'RmtInf/Ustrd', 'RmtInf/Strd/AddtlRmtInf').filter(
    message => !PROCESSING_CODE_PATTERN.test(message),
  );
  const text = normalizeText([...messages, ...(isAmbiguous ? references : [])].join(' '));
  return {
    reference: isAmbiguous ? null : (references[0] ?? null),
    text: text || findText(node, 'AddtlTxInf'),
  };
}

function readDetail(node: XmlNode, entry: EntryHeader): StatedDetail {
  const amountPath = DETAIL_AMOUNT_PATHS.find(
    path => findText(node, `${path}/@Ccy`) === entry.currency,
  );
  const bankReference = findText(node, 'Refs/AcctSvcrRef');
  return {
    ...readRemittance(node),
    amount: amountPath ? readAmount(node, amountPath) : null,
    direction: findText(node, 'CdtDbtInd') ? readDirection(node) : entry.direction,
    bankReference: bankReference === entry.bankReference ? null : bankReference,
    counterparty: readCounterparty(node, entry),
  };
}

export function readEntry(node: XmlNode, statement: StatementHeader): BankEntry {
  const dateText = findText(node, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm');
  const entry: EntryHeader = {
    account: statement.account,
    bankReference: findText(node, 'AcctSvcrRef'),
    bookingDate: parseDate('BookgDt', dateText ?? statement.creationTime),
    amount: readAmount(node),
    currency: readCurrency(node, statement.currency),
    direction: readDirection(node),
    isReversal: /^(true|1)$/i.test(findText(node, 'RvslInd') ?? ''),
  };
  const text = findText(node, 'AddtlNtryInf');
  const isBatch =
    Number(findText(node, 'NtryDtls/Btch/NbOfTxs')) > 1 ||
    findNodes(node, 'AddtlInfInd').length > 0;
  const statedDetails = findNodes(node, 'NtryDtls/TxDtls').map(detail => readDetail(detail, entry));
  return { ...entry, details: splitEntry({ ...entry, text, isBatch }, statedDetails) };
}
