import { formatDate, type CalendarDate } from '@treuva/domain/dates';
import { getDefaultDueDate } from '@treuva/domain/expenses/values';
import { formatAmount, type Money } from '@treuva/domain/money';
import { splitGrossAmount } from '@treuva/domain/vatRates';
import type { MemberClient } from '../accounts';
import { renderReceiptImage, renderReceiptPdf, type ReceiptLine } from '../receiptImage';
import { uploadDocument } from '../sampleDocuments';
import { COMPANY } from './masterData';
import type { RecurringPurchase } from './suppliers';

export interface Purchase extends Omit<
  RecurringPurchase,
  'dayOfMonth' | 'intervalMonths' | 'range'
> {
  date: CalendarDate;
  gross: Money;
}

const LEASE: ReceiptLine[] = [
  'Mietvertrag für Geschäftsräume',
  'Josefshof Liegenschaften AG',
  `vermietet an ${COMPANY.legalName}`,
  'das Atelier im zweiten Stock.',
  'Kündigungsfrist: sechs Monate',
];

function listReceiptLines(purchase: Purchase): ReceiptLine[] {
  const { supplier, description, date, gross, vatRate, paymentMethod } = purchase;
  const lines: ReceiptLine[] = [
    supplier,
    'Werkgasse 7, 8005 Zürich',
    `Datum ${formatDate(date)}`,
    [description, formatAmount(gross)],
    ['Total CHF', formatAmount(gross)],
  ];
  if (vatRate) lines.push([`inkl. MWST ${vatRate}%`, splitGrossAmount(gross, vatRate).vat]);
  if (paymentMethod === 'unpaid') lines.push(`Zahlbar bis ${formatDate(getDefaultDueDate(date))}`);
  return lines;
}

/** Creates the folders, files the lease, and returns a function that files a purchase's receipt. */
export async function createDemoFolders(owner: MemberClient) {
  const vouchers = await owner.call('createFolder', { name: 'Belege' });
  const bills = await owner.call('createFolder', { name: 'Lieferanten', parentId: vouchers.id });
  const receipts = await owner.call('createFolder', { name: 'Quittungen', parentId: vouchers.id });
  const contracts = await owner.call('createFolder', { name: 'Verträge' });
  const lease = { fileName: 'Mietvertrag Atelier.pdf', bytes: await renderReceiptPdf(LEASE) };
  await uploadDocument(owner, lease, { folderId: contracts.id, tags: ['Atelier'] });

  return async (client: MemberClient, purchase: Purchase, format: 'pdf' | 'jpg' = 'pdf') => {
    const renderReceipt = format === 'pdf' ? renderReceiptPdf : renderReceiptImage;
    const file = {
      fileName: `${purchase.supplier} ${purchase.date}.${format}`,
      bytes: await renderReceipt(listReceiptLines(purchase)),
    };
    const isTillReceipt = purchase.paymentMethod === 'cash' || purchase.paymentMethod === 'private';
    const filing = isTillReceipt
      ? { folderId: receipts.id, tags: ['Spesen'] }
      : { folderId: bills.id, tags: [purchase.account.startsWith('4') ? 'Projekte' : 'Betrieb'] };
    return uploadDocument(client, file, filing);
  };
}

export type FileReceipt = Awaited<ReturnType<typeof createDemoFolders>>;
