import { baseService, defineList, defineMutation, defineQuery } from './baseService';

export const invoiceService = baseService.injectEndpoints({
  endpoints: build => ({
    listInvoices: defineList(build, 'listInvoices'),
    getInvoice: defineQuery(build, 'getInvoice'),
    deleteInvoice: defineMutation(build, 'deleteInvoice'),
  }),
});

export const { useListInvoicesInfiniteQuery, useGetInvoiceQuery, useDeleteInvoiceMutation } =
  invoiceService;
