import { baseService, defineList, defineMutation, defineQuery } from './baseService';

export const invoiceService = baseService.injectEndpoints({
  endpoints: build => ({
    listInvoices: defineList(build, 'listInvoices'),
    getInvoiceSummary: defineQuery(build, 'getInvoiceSummary'),
    getInvoice: defineQuery(build, 'getInvoice'),
    setReadyToSend: defineMutation(build, 'updateInvoice'),
    deleteInvoice: defineMutation(build, 'deleteInvoice'),
    cancelInvoice: defineMutation(build, 'cancelInvoice'),
    duplicateInvoice: defineMutation(build, 'duplicateInvoice'),
    carryOverInvoice: defineMutation(build, 'carryOverInvoice'),
  }),
});

export const {
  useListInvoicesInfiniteQuery,
  useGetInvoiceSummaryQuery,
  useGetInvoiceQuery,
  useSetReadyToSendMutation,
  useDeleteInvoiceMutation,
  useCancelInvoiceMutation,
  useDuplicateInvoiceMutation,
  useCarryOverInvoiceMutation,
} = invoiceService;
