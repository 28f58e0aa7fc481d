import type { ImportPreview, ImportSummary } from '@treuva/domain/contract/contactImport';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import { recordActivity } from '../activity/recordActivity';
import { buildNewContact, toContactRow } from '../contacts/contactRows';
import { selectContacts } from '../contacts/queries';
import type { WriteContext } from '../context';
import { acquireAdvisoryLock } from '../db/advisoryLocks';
import { insertRows } from '../db/insertRows';
import type { UploadedFile } from '../http/route';

/** Rows are prepared on the request thread, which serves other requests between batches. */
const BATCH_SIZE = 500;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Of several contacts with one identifier, a row matches the oldest that is not archived. */
function selectExistingContacts(context: WriteContext) {
  return selectContacts(context).orderBy('archived').orderBy('createdAt').orderBy('id');
}

/** An upsert finds each row by its key. An UPDATE with a join depends on fresh statistics. */
async function saveMergedContacts({ db, now }: WriteContext, contacts: Contact[]): Promise<void> {
  await db
    .insertInto('contacts')
    .values(contacts.map(toContactRow))
    .onConflict(conflict =>
      conflict.columns(['id', 'companyId']).doUpdateSet(({ ref }) => ({
        firstName: ref('excluded.firstName'),
        lastName: ref('excluded.lastName'),
        uid: ref('excluded.uid'),
        email: ref('excluded.email'),
        phone: ref('excluded.phone'),
        iban: ref('excluded.iban'),
        address: ref('excluded.address'),
        searchText: ref('excluded.searchText'),
        updatedAt: now,
      })),
    )
    .execute();
}

export async function previewContactImport(
  context: WriteContext,
  input: Input<'previewContactImport'>,
  { bytes }: UploadedFile,
): Promise<ImportPreview> {
  const existingContacts = await selectExistingContacts(context).execute();
  return context.services.compute.run('previewContactFile', { ...input, bytes, existingContacts });
}

export async function importContacts(
  context: WriteContext,
  input: Input<'importContacts'>,
  { bytes, fileName }: UploadedFile,
): Promise<ImportSummary> {
  // Serializes the company's imports without blocking its postings.
  await acquireAdvisoryLock(context.db, 'contact_import', context.companyId);
  const existingContacts = await selectExistingContacts(context)
    // Otherwise a merge could overwrite an edit that is saved while the file is read.
    .$if(input.onDuplicate === 'merge', query => query.forNoKeyUpdate())
    .execute();
  const plan = await context.services.compute.run('planContactImport', {
    ...input,
    bytes,
    existingContacts,
  });

  for (const batch of splitIntoBatches(plan.mergedContacts))
    await saveMergedContacts(context, batch);
  for (const batch of splitIntoBatches(plan.newContacts)) {
    const rows = batch.map(values => toContactRow(buildNewContact(context, values, fileName)));
    await insertRows(context.db, 'contacts', rows);
  }
  await recordActivity(context, {
    type: 'contacts_imported',
    subject: fileName,
    count: plan.summary.imported,
  });
  return plan.summary;
}
