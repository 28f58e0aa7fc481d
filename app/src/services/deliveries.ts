import { baseService, defineDownload, defineMutation, defineTransientQuery } from './baseService';

const deliveryService = baseService.injectEndpoints({
  endpoints: build => ({
    downloadInvoicePdf: defineDownload(build, 'downloadInvoicePdf'),
    getInvoicePages: defineTransientQuery(build, 'getInvoicePages'),
    downloadDeliveryPdf: defineDownload(build, 'downloadDeliveryPdf'),
    getDeliveryPages: defineTransientQuery(build, 'getDeliveryPages'),
    resendDelivery: defineMutation(build, 'resendDelivery'),
    markDeliveryShared: defineMutation(build, 'markDeliveryShared'),
  }),
});

export const {
  useDownloadInvoicePdfMutation,
  useGetInvoicePagesQuery,
  useDownloadDeliveryPdfMutation,
  useGetDeliveryPagesQuery,
  useResendDeliveryMutation,
  useMarkDeliverySharedMutation,
} = deliveryService;
