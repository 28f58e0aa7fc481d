import { baseService, defineUpload } from './baseService';

export const contactImportService = baseService.injectEndpoints({
  endpoints: build => ({
    previewContactImport: defineUpload(build, 'previewContactImport', { changesRecords: false }),
    importContacts: defineUpload(build, 'importContacts'),
  }),
});

export const { usePreviewContactImportMutation, useImportContactsMutation } = contactImportService;
