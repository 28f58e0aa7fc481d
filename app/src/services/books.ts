import { baseService, defineList, defineQuery } from './baseService';

const bookService = baseService.injectEndpoints({
  endpoints: build => ({
    listAccounts: defineQuery(build, 'listAccounts'),
    listJournal: defineList(build, 'listJournal'),
  }),
});

export const { useListAccountsQuery, useListJournalInfiniteQuery } = bookService;
