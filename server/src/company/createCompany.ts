import { completeAddress } from '@treuva/domain/address';
import { COMPANY_DEFAULTS, getVatNumber } from '@treuva/domain/companyDefaults';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import { recordActivity } from '../activity/recordActivity';
import type { Transactional, UserContext } from '../context';

export async function createCompany(
  context: Transactional<UserContext>,
  input: Input<'createCompany'>,
): Promise<Company> {
  const { db, user, now } = context;
  const values = {
    ...COMPANY_DEFAULTS,
    replyToEmail: user.email,
    ...input,
    id: crypto.randomUUID(),
    address: completeAddress(input.address),
    createdAt: now,
  };
  const company: Company = { ...values, vatNumber: getVatNumber(values) };
  await db.insertInto('companies').values(company).execute();
  await db
    .insertInto('memberships')
    .values({
      id: crypto.randomUUID(),
      companyId: company.id,
      userId: user.id,
      email: user.email,
      role: 'owner',
      status: 'active',
      invitedAt: now,
      acceptedAt: now,
    })
    .execute();
  await recordActivity(
    { ...context, companyId: company.id },
    { type: 'company_created', subject: company.legalName },
  );
  return company;
}
