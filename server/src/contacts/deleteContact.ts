import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError } from '@treuva/domain/errors/apiError';
import { isDatabaseError } from '../db/errors';
import type { WriteContext } from '../context';
import { lockContact } from './queries';

async function assertNoInvoices({ db, companyId }: WriteContext, contactId: string): Promise<void> {
  const invoices = db
    .selectFrom('invoices')
    .select('id')
    .where('companyId', '=', companyId)
    .where('contactId', '=', contactId)
    .limit(1);
  if (await invoices.where('status', '!=', 'draft').executeTakeFirst()) {
    throw new ApiError('contact_has_invoices');
  }
  if (await invoices.executeTakeFirst()) throw new ApiError('contact_has_drafts');
}

/** Any other table blocks the deletion through its foreign key, and PostgreSQL names that table. */
export async function deleteContact(
  context: WriteContext,
  { id }: Input<'deleteContact'>,
): Promise<void> {
  await lockContact(context, id);
  await assertNoInvoices(context, id);
  try {
    await context.db
      .deleteFrom('contacts')
      .where('companyId', '=', context.companyId)
      .where('id', '=', id)
      .execute();
  } catch (error) {
    if (isDatabaseError(error, 'foreignKeyViolation')) {
      throw new ApiError('contact_in_use', { recordType: String(error.table) });
    }
    throw error;
  }
}
