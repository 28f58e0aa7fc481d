import {
  baseService,
  defineDownload,
  defineList,
  defineMutation,
  defineQuery,
} from './baseService';

const vatService = baseService.injectEndpoints({
  endpoints: build => ({
    getVatReturn: defineQuery(build, 'getVatReturn'),
    listVatPostings: defineList(build, 'listVatPostings'),
    exportVatReturn: defineDownload(build, 'exportVatReturn'),
    getNextVatDeadline: defineQuery(build, 'getNextVatDeadline'),
    setZeroRateReason: defineMutation(build, 'setZeroRateReason'),
    assignZeroRateTurnover: defineMutation(build, 'assignZeroRateTurnover'),
    fileVatReturn: defineMutation(build, 'fileVatReturn'),
  }),
});

export const {
  useGetVatReturnQuery,
  useListVatPostingsInfiniteQuery,
  useExportVatReturnMutation,
  useGetNextVatDeadlineQuery,
  useSetZeroRateReasonMutation,
  useAssignZeroRateTurnoverMutation,
  useFileVatReturnMutation,
} = vatService;
