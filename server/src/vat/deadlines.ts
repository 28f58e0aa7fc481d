import type { Company } from '@treuva/domain/contract/company';
import { getLaterDate, toMonth, type DateRange } from '@treuva/domain/dates';
import { findVatSettingsError } from '@treuva/domain/vat/filing';
import {
  getNextVatPeriod,
  getPreviousVatPeriod,
  getVatDeadline,
  getVatPeriod,
  type VatDeadline,
} from '@treuva/domain/vat/periods';
import { isVatRegisteredOn } from '@treuva/domain/vatRates';
import { getCompany } from '../company/queries';
import type { CompanyContext } from '../context';

function selectFiledPeriod({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('vatFilings')
    .select(['periodFrom as from', 'periodTo as to'])
    .where('companyId', '=', companyId)
    .limit(1);
}

async function hasPostingsUntil({ db, companyId }: CompanyContext, { to }: DateRange) {
  const month = await db
    .selectFrom('accountMonths')
    .select('month')
    .where(eb => eb.and({ companyId, isOpening: false }))
    .where('month', '<=', toMonth(to))
    .limit(1)
    .executeTakeFirst();
  return month !== undefined;
}

/** Before the first filing, this is the last ended quarter if the books reach back to it. */
async function findNextPeriod(context: CompanyContext, company: Company): Promise<DateRange> {
  const lastFiledPeriod = await selectFiledPeriod(context)
    .orderBy('periodTo', 'desc')
    .executeTakeFirst();
  if (lastFiledPeriod) return getNextVatPeriod(lastFiledPeriod);

  const { today } = context;
  const endedQuarter = getPreviousVatPeriod(getVatPeriod('quarter', today));
  const isDue =
    isVatRegisteredOn(company, endedQuarter.to) && (await hasPostingsUntil(context, endedQuarter));
  return isDue
    ? endedQuarter
    : getVatPeriod('quarter', getLaterDate(today, company.vatRegisteredFrom ?? today));
}

function findReopenedPeriod(context: CompanyContext, { lockDate }: Company) {
  const query = selectFiledPeriod(context).orderBy('periodTo');
  return (lockDate ? query.where('periodTo', '>', lockDate) : query).executeTakeFirst();
}

/** A filed period that was reopened comes first, since it may need a correction. */
export async function getNextVatDeadline(context: CompanyContext): Promise<VatDeadline> {
  const company = await getCompany(context);
  const reopenedPeriod = await findReopenedPeriod(context, company);
  return getVatDeadline(reopenedPeriod ?? (await findNextPeriod(context, company)));
}

/** Returns the ended period that is next to file. It reads no journal rows. */
export async function findDueVatReturn(context: CompanyContext): Promise<VatDeadline | null> {
  const company = await getCompany(context);
  if (findVatSettingsError(company, context.today)) return null;
  const period = await findNextPeriod(context, company);
  return period.to < context.today ? getVatDeadline(period) : null;
}
