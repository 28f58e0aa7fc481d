import type { Contact } from '@treuva/domain/contract/contacts';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';

export function getContact(context: CompanyContext, { id }: { id: string }): Promise<Contact> {
  return context.db
    .selectFrom('contacts')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}
