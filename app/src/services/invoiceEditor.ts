import { baseService, defineMutation } from './baseService';

/** Options for a one-off read that asks the server, or the offline cache while it is unreachable. */
export const FRESH_READ = { forceRefetch: true, subscribe: false };

/** Send answers each of these with a form for the missing company detail. */
export const MISSING_DETAIL_CODES = [
  'iban_missing',
  'company_address_incomplete',
  'vat_number_missing',
] as const;
export type MissingDetailCode = (typeof MISSING_DETAIL_CODES)[number];

const invoiceEditorService = baseService.injectEndpoints({
  endpoints: build => ({
    sendInvoice: defineMutation(build, 'sendInvoice', { handledCodes: [...MISSING_DETAIL_CODES] }),
  }),
});

export const { useSendInvoiceMutation } = invoiceEditorService;
