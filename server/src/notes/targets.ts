import type { NoteTarget } from '@treuva/domain/contract/notes';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';

function selectTargetRows({ db, companyId }: CompanyContext, { type, id }: NoteTarget) {
  switch (type) {
    case 'invoice':
      return db
        .selectFrom('invoices')
        .select('id')
        .where(eb => eb.and({ id, companyId }));
    case 'document':
      return db
        .selectFrom('documents')
        .select('id')
        .where(eb => eb.and({ id, companyId }));
    case 'contact':
      return db
        .selectFrom('contacts')
        .select('id')
        .where(eb => eb.and({ id, companyId }));
    case 'posting':
      return db
        .selectFrom('journalRows')
        .select('id')
        .where(eb => eb.and({ entryId: id, companyId }));
    case 'company':
      return db
        .selectFrom('companies')
        .select('id')
        .where('id', '=', id)
        .where('id', '=', companyId);
  }
}

/** Throws `not_found` if `target` is unknown or another company's. */
export function getTargetRow(context: CompanyContext, target: NoteTarget): Promise<{ id: string }> {
  return selectTargetRows(context, target).executeTakeFirstOrThrow(createNotFoundError);
}
