import { completeAddress } from '@treuva/domain/address';
import { COMPANY_DEFAULTS } from '@treuva/domain/companyDefaults';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import { recordActivity } from '../activity/recordActivity';
import type { Transactional, UserContext } from '../context';

export async function createCompany(
  context: Transactional<UserContext>,
  input: Input<'createCompany'>,
): Promise<Company> {
  const { db, user, now } = context;
  const company: Company = {
    ...COMPANY_DEFAULTS,
    replyToEmail: user.email,
    ...input,
    id: crypto.randomUUID(),
    address: completeAddress(input.address),
    // Outside a VAT group, the VAT number is the UID.
    vatNumber: input.vatNumber ?? (input.vatRegistered ? input.uid : null) ?? null,
    createdAt: now,
  };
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
