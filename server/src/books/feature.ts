import { bookEndpoints } from '@treuva/domain/contract/books';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { listAccounts } from './chart';
import { correctManualEntry, moveEntryAccount, reverseManualEntry } from './corrections';
import { createAccount, deleteAccount, renameAccount } from './editAccounts';
import { getJournalEntry, listJournal } from './journalQueries';
import { createManualEntry } from './manualEntries';
import { getOpeningBalances, setOpeningBalances } from './openingBalances';
import { lockPeriod, reopenPeriod } from './periodLock';
import { verifyBooks } from './verifyBooks';

export const bookFeature: Feature = {
  routes: bindRoutes(bookEndpoints, {
    listAccounts,
    createAccount,
    renameAccount,
    deleteAccount,
    listJournal,
    getJournalEntry,
    createManualEntry,
    correctManualEntry,
    reverseManualEntry,
    moveEntryAccount,
    getOpeningBalances,
    setOpeningBalances,
    lockPeriod,
    reopenPeriod,
    verifyBooks,
  }),
};
