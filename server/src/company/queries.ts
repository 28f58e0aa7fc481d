import type { Company } from '@treuva/domain/contract/company';
import type { CompanyContext, Transactional } from '../context';

function selectCompany({ db, companyId }: CompanyContext) {
  return db.selectFrom('companies').selectAll().where('id', '=', companyId);
}

export function getCompany(context: CompanyContext): Promise<Company> {
  return selectCompany(context).executeTakeFirstOrThrow();
}

/**
 * Locks the company row until the transaction ends. Take it before any other row lock, so that
 * transactions cannot deadlock. Inserts that only reference the company are not blocked.
 */
export function lockCompany(context: Transactional<CompanyContext>): Promise<Company> {
  return selectCompany(context).forNoKeyUpdate().executeTakeFirstOrThrow();
}
