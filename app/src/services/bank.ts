import { baseService, defineList, defineMutation, defineQuery, defineUpload } from './baseService';

const bankService = baseService.injectEndpoints({
  endpoints: build => ({
    importBankStatement: defineUpload(build, 'importBankStatement', {
      handledCodes: ['other_bank_account'],
    }),
    getBankSummary: defineQuery(build, 'getBankSummary'),
    listBankLines: defineList(build, 'listBankLines'),
    getBankLine: defineQuery(build, 'getBankLine'),
    listBankSuggestions: defineQuery(build, 'listBankSuggestions'),
    assignBankLine: defineMutation(build, 'assignBankLine'),
    matchBankLine: defineMutation(build, 'matchBankLine'),
    payExpenseWithBankLine: defineMutation(build, 'payExpenseWithBankLine'),
    bookBankLineAsExpense: defineMutation(build, 'bookBankLineAsExpense', {
      handledCodes: ['duplicate_expense'],
    }),
    bookBankLineToAccount: defineMutation(build, 'bookBankLineToAccount'),
    setBankLineAside: defineMutation(build, 'setBankLineAside'),
    reopenBankLine: defineMutation(build, 'reopenBankLine'),
  }),
});

export const {
  useImportBankStatementMutation,
  useGetBankSummaryQuery,
  useListBankLinesInfiniteQuery,
  useGetBankLineQuery,
  useListBankSuggestionsQuery,
  useAssignBankLineMutation,
  useMatchBankLineMutation,
  usePayExpenseWithBankLineMutation,
  useBookBankLineAsExpenseMutation,
  useBookBankLineToAccountMutation,
  useSetBankLineAsideMutation,
  useReopenBankLineMutation,
} = bankService;
