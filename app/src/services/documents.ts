import {
  baseService,
  defineDownload,
  defineList,
  defineMutation,
  defineQuery,
} from './baseService';

export const documentService = baseService.injectEndpoints({
  endpoints: build => ({
    listDocuments: defineList(build, 'listDocuments'),
    getDocumentSummary: defineQuery(build, 'getDocumentSummary'),
    getDocument: defineQuery(build, 'getDocument'),
    downloadDocument: defineDownload(build, 'downloadDocument'),
    createDocument: defineMutation(build, 'createDocument'),
    updateDocument: defineMutation(build, 'updateDocument'),
    deleteDocument: defineMutation(build, 'deleteDocument'),
    retryDocumentReading: defineMutation(build, 'retryDocumentReading'),
    dismissDocumentBooking: defineMutation(build, 'dismissDocumentBooking'),
    attachVoucher: defineMutation(build, 'attachVoucher'),
    detachVoucher: defineMutation(build, 'detachVoucher'),
  }),
});

export const {
  useListDocumentsInfiniteQuery,
  useGetDocumentSummaryQuery,
  useGetDocumentQuery,
  useDownloadDocumentMutation,
  useUpdateDocumentMutation,
  useDeleteDocumentMutation,
  useRetryDocumentReadingMutation,
  useDismissDocumentBookingMutation,
  useAttachVoucherMutation,
  useDetachVoucherMutation,
} = documentService;
