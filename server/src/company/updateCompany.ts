import { completeAddress } from '@treuva/domain/address';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import { recordActivity } from '../activity/recordActivity';
import type { WriteContext } from '../context';
import { lockCompany } from './queries';

export async function updateCompany(
  context: WriteContext,
  input: Input<'updateCompany'>,
): Promise<Company> {
  const previous = await lockCompany(context);
  const company = await context.db
    .updateTable('companies')
    .set({ ...input, address: completeAddress({ ...previous.address, ...input.address }) })
    .where('id', '=', context.companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordActivity(context, { type: 'settings_changed' });
  return company;
}
