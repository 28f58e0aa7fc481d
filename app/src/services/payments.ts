import { baseService, defineMutation, defineQuery } from './baseService';

const paymentService = baseService.injectEndpoints({
  endpoints: build => ({
    recordPayment: defineMutation(build, 'recordPayment'),
    reversePayment: defineMutation(build, 'reversePayment'),
    writeOffInvoice: defineMutation(build, 'writeOffInvoice'),
    undoWriteOff: defineMutation(build, 'undoWriteOff'),
    getCredit: defineQuery(build, 'getCredit'),
    applyCredit: defineMutation(build, 'applyCredit'),
    refundCredit: defineMutation(build, 'refundCredit'),
  }),
});

export const {
  useRecordPaymentMutation,
  useReversePaymentMutation,
  useWriteOffInvoiceMutation,
  useUndoWriteOffMutation,
  useGetCreditQuery,
  useApplyCreditMutation,
  useRefundCreditMutation,
} = paymentService;
