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
import { getVatReturn } from './vatReturn';

function selectFiledPeriods({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('vatFilings')
    .select(['periodFrom as from', 'periodTo as to'])
    .where('companyId', '=', companyId);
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
  const lastFiledPeriod = await selectFiledPeriods(context)
    .orderBy('periodTo', 'desc')
    .limit(1)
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

function listReopenedPeriods(context: CompanyContext, { lockDate }: Company) {
  const query = selectFiledPeriods(context).distinct().orderBy('periodTo');
  return (lockDate ? query.where('periodTo', '>', lockDate) : query).execute();
}

/** Returns the oldest reopened period whose figures differ from the filed ones. */
async function findChangedPeriod(context: CompanyContext, company: Company) {
  for (const period of await listReopenedPeriods(context, company)) {
    if (findVatSettingsError(company, period.to)) continue;
    if ((await getVatReturn(context, period)).status === 'changed') return period;
  }
  return null;
}

async function findPeriodToFile(context: CompanyContext, company: Company): Promise<DateRange> {
  return (await findChangedPeriod(context, company)) ?? findNextPeriod(context, company);
}

export async function getNextVatDeadline(context: CompanyContext): Promise<VatDeadline> {
  const company = await getCompany(context);
  return getVatDeadline(await findPeriodToFile(context, company));
}

/** Returns the ended period that is next to file. It reads only reopened periods' journal rows. */
export async function findDueVatReturn(context: CompanyContext): Promise<VatDeadline | null> {
  const company = await getCompany(context);
  if (findVatSettingsError(company, context.today)) return null;
  const period = await findPeriodToFile(context, company);
  return period.to < context.today ? getVatDeadline(period) : null;
}
