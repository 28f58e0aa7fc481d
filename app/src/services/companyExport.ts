import { baseService, defineDownload } from './baseService';

const companyExportService = baseService.injectEndpoints({
  endpoints: build => ({
    exportCompany: defineDownload(build, 'exportCompany'),
  }),
});

export const { useExportCompanyMutation } = companyExportService;
