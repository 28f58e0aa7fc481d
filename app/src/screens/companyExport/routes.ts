import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type CompanyExportRoutes = {
  CompanyExport: undefined;
};

export const companyExportScreens: ScreenDefinitions<CompanyExportRoutes> = {};
