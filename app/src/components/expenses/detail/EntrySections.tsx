import { useGetJournalEntryQuery } from '../../../services/books';
import { PostingsSection } from '../../books/PostingsSection';
import { VouchersSection } from '../../books/VouchersSection';
import { NotesSection } from '../../notes/NotesSection';

/** A booked expense shares its vouchers and notes with its journal entry. */
export function EntrySections({ expenseId, entryId }: { expenseId: string; entryId: string }) {
  const { currentData: entry } = useGetJournalEntryQuery({ id: entryId });
  return (
    <>
      {entry && <VouchersSection entry={entry} />}
      <PostingsSection filter={{ sourceId: expenseId }} />
      <NotesSection target={{ type: 'posting', id: entryId }} />
    </>
  );
}
