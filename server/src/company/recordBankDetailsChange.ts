import type { Company } from '@treuva/domain/contract/company';
import { recordActivity } from '../activity/recordActivity';
import type { WriteContext } from '../context';
import { queueTeamMail } from '../team/teamMailJob';
import { createBankDetailsMail, formatAccountChange, type AccountChange } from './bankDetailsMail';

function listAccountChanges(previous: Company, company: Company): AccountChange[] {
  const accounts: AccountChange[] = [
    { label: 'IBAN', previousIban: previous.iban, iban: company.iban },
    { label: 'QR-IBAN', previousIban: previous.qrIban, iban: company.qrIban },
  ];
  return accounts.filter(({ previousIban, iban }) => previousIban !== iban);
}

function listOwners({ db, companyId }: WriteContext) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.email', 'users.language'])
    .where(eb => eb.and({ companyId, role: 'owner', status: 'active' }))
    .execute();
}

/** Logs a changed IBAN or QR-IBAN and mails every Owner. Does nothing if both are unchanged. */
export async function recordBankDetailsChange(
  context: WriteContext,
  previous: Company,
  company: Company,
): Promise<void> {
  const accountChanges = listAccountChanges(previous, company);
  if (accountChanges.length === 0) return;

  await recordActivity(context, {
    type: 'bank_details_changed',
    subject: accountChanges.map(formatAccountChange).join('\n'),
  });
  const change = { companyName: company.legalName, changedBy: context.user, accountChanges };
  for (const owner of await listOwners(context)) {
    await queueTeamMail(context.db, createBankDetailsMail(owner, change));
  }
}
