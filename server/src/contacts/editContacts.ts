import { applyContactChanges, completeContact } from '@treuva/domain/contacts/contactValues';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import { assertPermission, type WriteContext } from '../context';
import { buildNewContact, toContactRow } from './contactRows';
import { lockContact } from './queries';

export async function createContact(
  context: WriteContext,
  input: Input<'createContact'>,
): Promise<Contact> {
  const contact = buildNewContact(context, completeContact(input));
  await context.db.insertInto('contacts').values(toContactRow(contact)).execute();
  return contact;
}

export async function updateContact(
  context: WriteContext,
  { id, archived, ...changes }: Input<'updateContact'>,
): Promise<Contact> {
  const previous = await lockContact(context, id);
  const contact: Contact = {
    ...previous,
    ...applyContactChanges(previous, changes),
    archived: archived ?? previous.archived,
    updatedAt: context.now,
  };
  if (contact.archived !== previous.archived) assertPermission(context.role, 'contacts.delete');

  await context.db
    .updateTable('contacts')
    .set(toContactRow(contact))
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
  return contact;
}
