import { baseService, defineList, defineMutation, defineQuery } from './baseService';

const bookService = baseService.injectEndpoints({
  endpoints: build => ({
    listAccounts: defineQuery(build, 'listAccounts'),
    createAccount: defineMutation(build, 'createAccount'),
    renameAccount: defineMutation(build, 'renameAccount'),
    deleteAccount: defineMutation(build, 'deleteAccount'),
    listJournal: defineList(build, 'listJournal'),
    getJournalEntry: defineQuery(build, 'getJournalEntry'),
    createManualEntry: defineMutation(build, 'createManualEntry'),
    correctManualEntry: defineMutation(build, 'correctManualEntry'),
    reverseManualEntry: defineMutation(build, 'reverseManualEntry'),
    moveEntryAccount: defineMutation(build, 'moveEntryAccount'),
    getOpeningBalances: defineQuery(build, 'getOpeningBalances'),
    setOpeningBalances: defineMutation(build, 'setOpeningBalances'),
    lockPeriod: defineMutation(build, 'lockPeriod'),
    reopenPeriod: defineMutation(build, 'reopenPeriod'),
    // A mutation, so that the whole journal is read only on request and never by a refetch.
    verifyBooks: defineMutation(build, 'verifyBooks', { changesRecords: false }),
  }),
});

export const {
  useListAccountsQuery,
  useCreateAccountMutation,
  useRenameAccountMutation,
  useDeleteAccountMutation,
  useListJournalInfiniteQuery,
  useGetJournalEntryQuery,
  useCreateManualEntryMutation,
  useCorrectManualEntryMutation,
  useReverseManualEntryMutation,
  useMoveEntryAccountMutation,
  useGetOpeningBalancesQuery,
  useSetOpeningBalancesMutation,
  useLockPeriodMutation,
  useReopenPeriodMutation,
  useVerifyBooksMutation,
} = bookService;
