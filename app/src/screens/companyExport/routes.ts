import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { CompanyExportScreen } from './CompanyExportScreen';

export type CompanyExportRoutes = {
  CompanyExport: undefined;
};

export const companyExportScreens: ScreenDefinitions<CompanyExportRoutes> = {
  CompanyExport: { component: CompanyExportScreen },
};
