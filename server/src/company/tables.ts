import type { Company } from '@treuva/domain/contract/company';

export interface CompanyTables {
  companies: Company;
}
