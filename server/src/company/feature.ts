import { companyEndpoints } from '@treuva/domain/contract/company';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { createCompany } from './createCompany';
import { getCompany } from './queries';
import { updateCompany } from './updateCompany';

export const companyFeature: Feature = {
  routes: bindRoutes(companyEndpoints, { createCompany, getCompany, updateCompany }),
};
