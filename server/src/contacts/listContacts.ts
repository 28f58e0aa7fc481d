import { listMatchingTypes } from '@treuva/domain/contacts/contactValues';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import { uuidSchema } from '@treuva/domain/schemas/primitives';
import { createTextSchema } from '@treuva/domain/schemas/text';
import type { CompanyContext } from '../context';
import { fetchPage, slicePage } from '../db/pagination';
import { selectContacts } from './queries';
import { searchContacts } from './searchContacts';

const BY_NAME = {
  direction: 'asc',
  keys: [
    { column: 'sortName', property: 'sortName', schema: createTextSchema(400) },
    { column: 'id', property: 'id', schema: uuidSchema },
  ],
} as const;

export async function listContacts(
  context: CompanyContext,
  input: Input<'listContacts'>,
): Promise<Page<Contact>> {
  let query = selectContacts(context).where('archived', '=', input.archived ?? false);
  if (input.type) query = query.where('type', 'in', listMatchingTypes(input.type));
  if (input.q) return slicePage(await searchContacts(query, input.q), input);

  const page = await fetchPage(query.select('sortName'), BY_NAME, input);
  return { ...page, items: page.items.map(({ sortName, ...contact }) => contact) };
}
