import { isDeepStrictEqual } from 'node:util';
import { completeAddress } from '@treuva/domain/address';
import { getVatNumber } from '@treuva/domain/companyDefaults';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError } from '@treuva/domain/errors/apiError';
import { recordActivity } from '../activity/recordActivity';
import type { WriteContext } from '../context';
import { getFileThumbnail } from '../files/previews';
import { getStoredFile } from '../files/storedFiles';
import { recalculateDrafts } from '../invoices/drafts';
import { assertNumberingAvailable } from '../invoices/numbering';
import { lockCompany } from './queries';
import { recordBankDetailsChange } from './recordBankDetailsChange';

/** Rendering the thumbnail proves that the picture can be decoded for a PDF. */
async function assertUsableLogo(context: WriteContext, fileId: string): Promise<void> {
  const { mimeType } = await getStoredFile(context, fileId);
  if (!mimeType.startsWith('image/')) throw new ApiError('logo_not_an_image');
  await getFileThumbnail(context, { id: fileId });
}

function omitBankDetails({ iban, qrIban, ...settings }: Company) {
  return settings;
}

export async function updateCompany(
  context: WriteContext,
  input: Input<'updateCompany'>,
): Promise<Company> {
  if (input.logoFileId) await assertUsableLogo(context, input.logoFileId);

  const previous = await lockCompany(context);
  const merged = {
    ...previous,
    ...input,
    address: completeAddress({ ...previous.address, ...input.address }),
  };
  const company: Company = { ...merged, vatNumber: getVatNumber(merged) };
  if (isDeepStrictEqual(company, previous)) return company;
  const hasChanged = (...fields: (keyof Company)[]) =>
    fields.some(field => company[field] !== previous[field]);

  if (hasChanged('invoicePrefix', 'nextInvoiceNo'))
    await assertNumberingAvailable(context, company);
  await context.db.updateTable('companies').set(company).where('id', '=', company.id).execute();
  if (hasChanged('vatRegistered', 'vatRegisteredFrom')) await recalculateDrafts(context);

  if (!isDeepStrictEqual(omitBankDetails(company), omitBankDetails(previous))) {
    await recordActivity(context, { type: 'settings_changed' });
  }
  await recordBankDetailsChange(context, previous, company);
  return company;
}
