import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { VatReturn } from '@treuva/domain/contract/vat';
import { formatPeriod } from '@treuva/domain/dates';
import type { Language } from '@treuva/domain/languages';
import { formatVatNumber } from '@treuva/domain/swiss/uid';
import { isCorrectionReturn } from '@treuva/domain/vat/filing';
import { getFormNumber, getResultFigure, listFormSections } from '@treuva/domain/vat/form';
import { getVatLabel, type VatLabel } from '@treuva/domain/vat/labels';
import { getCompany } from '../company/queries';
import type { MemberContext } from '../context';
import type { FileResponse } from '../http/route';
import { exportTable } from '../reports/exportTable';
import type { Table, TableRow } from '../reports/table';
import { writeDeclarationXml } from './declarationXml';
import { getVatReturn } from './vatReturn';

function toTableRows(vatReturn: VatReturn, getLabel: (key: VatLabel) => string): TableRow[] {
  const result = getResultFigure(vatReturn);
  const sectionRows = listFormSections(vatReturn).flatMap(({ key, lines }): TableRow[] => [
    { cells: [null, getLabel(key), null, null], style: 'group' },
    ...lines.map(({ figure, turnover, tax, isTotal }): TableRow => ({
      cells: [getFormNumber(figure), getLabel(figure), turnover, tax],
      style: isTotal ? 'subtotal' : undefined,
    })),
    { cells: [null, null, null, null] },
  ]);
  return [
    ...sectionRows,
    { cells: [result, getLabel(result), null, vatReturn.figures[result]], style: 'total' },
    { cells: [null, getLabel('otherFigures'), null, null] },
  ];
}

function toVatTable(vatReturn: VatReturn, { vatNumber }: Company, language: Language): Table {
  const getLabel = (key: VatLabel) => getVatLabel(key, language);
  const subtitleParts = [
    formatPeriod(vatReturn),
    vatNumber && formatVatNumber(vatNumber, language),
    getLabel('method'),
  ];
  return {
    title: getLabel(isCorrectionReturn(vatReturn) ? 'correctionTitle' : 'title'),
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    date: vatReturn.to,
    columns: [
      { label: getLabel('figure'), type: 'text', width: 9 },
      { label: '', type: 'text', width: 54 },
      { label: `${getLabel('turnover')} CHF`, type: 'amount', width: 22 },
      { label: `${getLabel('tax')} CHF`, type: 'amount', width: 20 },
    ],
    rows: toTableRows(vatReturn, getLabel),
  };
}

export async function exportVatReturn(
  context: MemberContext,
  { format = 'xml', language = context.user.language, ...period }: Input<'exportVatReturn'>,
): Promise<FileResponse> {
  const vatReturn = await getVatReturn(context, period);
  const company = await getCompany(context);
  if (format !== 'xml') {
    return exportTable(context, toVatTable(vatReturn, company, language), format);
  }
  return {
    fileName: `eCH-0217_${period.from}_${period.to}.xml`,
    mimeType: 'application/xml',
    body: Buffer.from(writeDeclarationXml(vatReturn, company, context.now)),
  };
}
