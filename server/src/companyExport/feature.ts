import { companyExportEndpoints } from '@treuva/domain/contract/companyExport';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { exportCompany } from './exportCompany';

export const companyExportFeature: Feature = {
  routes: bindRoutes(companyExportEndpoints, { exportCompany }),
};
