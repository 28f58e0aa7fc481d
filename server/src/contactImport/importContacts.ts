import type { ImportPreview, ImportSummary } from '@treuva/domain/contract/contactImport';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import { recordActivity } from '../activity/recordActivity';
import { buildNewContact, toContactRow } from '../contacts/contactRows';
import type { WriteContext } from '../context';
import { acquireAdvisoryLock } from '../db/advisoryLocks';
import { insertRows } from '../db/insertRows';
import type { UploadedFile } from '../http/route';
import { listContactNames, selectDuplicatedContacts } from './queries';

/** Rows are prepared on the request thread, which serves other requests between batches. */
const BATCH_SIZE = 500;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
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
  const { compute } = context.services;
  const { parsedRows, ...layout } = await compute.run('parseContactFile', { ...input, bytes });
  const rows = await compute.run('previewContactRows', {
    parsedRows,
    existingContacts: await selectDuplicatedContacts(context, parsedRows).execute(),
    existingNames: await listContactNames(context),
  });
  return { ...layout, rows };
}

export async function importContacts(
  context: WriteContext,
  { onDuplicate, ...input }: Input<'importContacts'>,
  { bytes, fileName }: UploadedFile,
): Promise<ImportSummary> {
  const { compute } = context.services;
  const { parsedRows } = await compute.run('parseContactFile', { ...input, bytes });
  // Serializes the company's imports without blocking its postings.
  await acquireAdvisoryLock(context.db, 'contact_import', context.companyId);
  const existingContacts = await selectDuplicatedContacts(context, parsedRows)
    // Otherwise a merge could overwrite an edit that is saved while the plan is computed.
    .$if(onDuplicate === 'merge', query => query.forNoKeyUpdate())
    .execute();
  const plan = await compute.run('planContactImport', {
    parsedRows,
    existingContacts,
    onDuplicate,
  });

  for (const batch of splitIntoBatches(plan.mergedContacts)) {
    await saveMergedContacts(context, batch);
  }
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
