import { baseService, defineDownload, defineList, defineQuery } from './baseService';

const reportService = baseService.injectEndpoints({
  endpoints: build => ({
    getBalances: defineQuery(build, 'getBalances'),
    getAccountLedger: defineList(build, 'getAccountLedger'),
    getIncomeStatement: defineQuery(build, 'getIncomeStatement'),
    getBalanceSheet: defineQuery(build, 'getBalanceSheet'),
    getTrialBalance: defineQuery(build, 'getTrialBalance'),
    getAgedReceivables: defineList(build, 'getAgedReceivables'),
    exportReport: defineDownload(build, 'exportReport'),
    exportAccountLedger: defineDownload(build, 'exportAccountLedger'),
    exportJournal: defineDownload(build, 'exportJournal'),
  }),
});

export const {
  useGetBalancesQuery,
  useGetAccountLedgerInfiniteQuery,
  useGetIncomeStatementQuery,
  useGetBalanceSheetQuery,
  useGetTrialBalanceQuery,
  useGetAgedReceivablesInfiniteQuery,
  useExportReportMutation,
  useExportAccountLedgerMutation,
  useExportJournalMutation,
} = reportService;
