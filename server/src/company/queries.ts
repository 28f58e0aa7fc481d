import type { Company } from '@treuva/domain/contract/company';
import type { CompanyContext, Transactional } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import type { Db } from '../db/database';
import { getFirstRow } from '../db/queries';

function buildCompanySelect(db: Db, { id }: Placeholders<{ id: string }>) {
  return db.selectFrom('companies').selectAll().where('id', '=', id);
}

const selectCompany = compileOnce(buildCompanySelect);
const selectCompanyForUpdate = compileOnce((db, key: Placeholders<{ id: string }>) =>
  buildCompanySelect(db, key).forNoKeyUpdate(),
);

export async function getCompany({ db, companyId }: CompanyContext): Promise<Company> {
  return getFirstRow(await selectCompany(db, { id: companyId }));
}

/**
 * Locks the company row until the transaction ends. Take it before any other row lock, so that
 * transactions cannot deadlock. Inserts that only reference the company are not blocked.
 */
export async function lockCompany({
  db,
  companyId,
}: Transactional<CompanyContext>): Promise<Company> {
  return getFirstRow(await selectCompanyForUpdate(db, { id: companyId }));
}
