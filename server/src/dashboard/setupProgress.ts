import type { Output } from '@treuva/domain/contract/endpoints';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

export function getSetupProgress({
  db,
  companyId,
}: CompanyContext): Promise<Output<'getSetupProgress'>> {
  return db
    .selectFrom('companies')
    .select([
      sql<boolean>`coalesce(iban, qr_iban) is not null`.as('iban'),
      sql<boolean>`logo_file_id is not null`.as('logo'),
      sql<boolean>`exists (select from contacts where company_id = ${companyId})`.as('contact'),
      sql<boolean>`exists (select from items where company_id = ${companyId})`.as('item'),
      sql<boolean>`(
        select count(*) > 1 from memberships where company_id = ${companyId} and status <> 'removed'
      )`.as('team'),
    ])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}
