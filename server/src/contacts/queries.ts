import type { Contact } from '@treuva/domain/contract/contacts';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';

const CONTACT_COLUMNS = [
  'id',
  'companyId',
  'kind',
  'type',
  'name',
  'firstName',
  'lastName',
  'uid',
  'email',
  'phone',
  'iban',
  'address',
  'language',
  'paymentTermDays',
  'importSource',
  'archived',
  'createdAt',
  'updatedAt',
] as const;

export function selectContacts({ db, companyId }: CompanyContext) {
  return db.selectFrom('contacts').select(CONTACT_COLUMNS).where('companyId', '=', companyId);
}

export function getContact(context: CompanyContext, { id }: { id: string }): Promise<Contact> {
  return selectContacts(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

export function lockContact(context: CompanyContext, id: string): Promise<Contact> {
  return selectContacts(context)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}
