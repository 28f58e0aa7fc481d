import type { Invoice, InvoiceLine } from '@treuva/domain/contract/invoices';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { deriveStatus } from '@treuva/domain/invoices/status';
import type { CompanyContext, Transactional } from '../context';

export function selectInvoiceHeaders({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('invoices')
    .select([
      'id',
      'companyId',
      'number',
      'contactId',
      'status',
      'issueDate',
      'dueDate',
      'currency',
      'subtotal',
      'discountTotal',
      'vatTotal',
      'roundingDifference',
      'total',
      'paidAmount',
      'feeTotal',
      'writtenOffAmount',
      'openAmount',
      'reminderLevel',
      'reference',
      'pdfFileId',
      'readyToSend',
      'version',
      'createdBy',
      'sentAt',
    ])
    .select(eb =>
      eb
        .selectFrom('contacts')
        .select('name')
        .whereRef('contacts.companyId', '=', 'invoices.companyId')
        .whereRef('contacts.id', '=', 'invoices.contactId')
        .$asScalar()
        .$notNull()
        .as('contactName'),
    )
    .where('invoices.companyId', '=', companyId);
}

function selectInvoice(context: CompanyContext, id: string) {
  return selectInvoiceHeaders(context)
    .select(['vatByRate', 'serviceDateFrom', 'serviceDateTo', 'message'])
    .where('id', '=', id);
}

function listLines({ db, companyId }: CompanyContext, invoiceId: string): Promise<InvoiceLine[]> {
  return db
    .selectFrom('invoiceLines')
    .select([
      'id',
      'invoiceId',
      'itemId',
      'variantId',
      'name',
      'variantName',
      'description',
      'unit',
    ])
    .select(['quantity', 'unitPrice', 'discountPct', 'vatRate', 'lineNet'])
    .where(eb => eb.and({ companyId, invoiceId }))
    .orderBy('position')
    .execute();
}

async function loadInvoice(context: CompanyContext, query: ReturnType<typeof selectInvoice>) {
  const row = await query.executeTakeFirstOrThrow(createNotFoundError);
  const lines = await listLines(context, row.id);
  return { ...row, status: deriveStatus(row, context.today), lines };
}

export function getInvoice(context: CompanyContext, { id }: { id: string }): Promise<Invoice> {
  return loadInvoice(context, selectInvoice(context, id));
}

/** A use case that also posts must call lockLedger() first. */
export function lockInvoice(context: Transactional<CompanyContext>, id: string): Promise<Invoice> {
  return loadInvoice(context, selectInvoice(context, id).forNoKeyUpdate());
}
