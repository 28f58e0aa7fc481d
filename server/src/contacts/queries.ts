import type { Contact } from '@treuva/domain/contract/contacts';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import { getFirstRow, type RecordKey } from '../db/queries';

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

const selectContact = compileOnce((db, key: Placeholders<RecordKey>) =>
  db
    .selectFrom('contacts')
    .select(CONTACT_COLUMNS)
    .where(eb => eb.and(key)),
);

export async function getContact(
  { db, companyId }: CompanyContext,
  { id }: { id: string },
): Promise<Contact> {
  return getFirstRow(await selectContact(db, { companyId, id }));
}

export function lockContact(context: CompanyContext, id: string): Promise<Contact> {
  return selectContacts(context)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}
