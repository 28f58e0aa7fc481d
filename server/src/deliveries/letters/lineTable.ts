import type { InvoiceLine } from '@treuva/domain/contract/invoices';
import { formatQuantity } from '@treuva/domain/invoices/lines';
import { formatAmount, formatPercentage, isZero } from '@treuva/domain/money';
import type { LetterTable } from '../../pdf/letter/letter';
import type { DocumentTexts } from '../texts/documentTexts';
import type { DraftSource } from './documentSource';

const FORMATTERS_BY_COLUMN = {
  quantity: formatQuantity,
  unitPrice: line => formatAmount(line.unitPrice),
  discount: line => (isZero(line.discountPct) ? '' : formatPercentage(line.discountPct)),
  vat: line => formatPercentage(line.vatRate),
  amount: line => formatAmount(line.lineNet),
} satisfies Record<string, (line: InvoiceLine) => string>;

function listFigureColumns({ lines, vatByRate }: DraftSource['invoice']) {
  const hasDiscount = lines.some(line => !isZero(line.discountPct));
  const hasVat = vatByRate.length > 0;
  const columns = [
    'quantity',
    'unitPrice',
    hasDiscount && 'discount',
    hasVat && 'vat',
    'amount',
  ] as const;
  return columns.filter(column => column !== false);
}

/** A free-text line has no item name, so the first line of its description is the title. */
function describeLine({ name, variantName, description }: InvoiceLine) {
  const itemTitle = [name, variantName].filter(Boolean).join(' – ');
  if (itemTitle) return { title: itemTitle, description: description === name ? '' : description };
  const [title = '', ...otherLines] = description.split('\n');
  return { title, description: otherLines.join('\n') };
}

export function composeLineTable(
  invoice: DraftSource['invoice'],
  { columns }: DocumentTexts,
): LetterTable {
  const figureColumns = listFigureColumns(invoice);
  return {
    headings: {
      position: columns.position,
      title: columns.description,
      description: '',
      figures: figureColumns.map(column => columns[column]),
    },
    rows: invoice.lines.map((line, index) => ({
      position: String(index + 1),
      ...describeLine(line),
      figures: figureColumns.map(column => FORMATTERS_BY_COLUMN[column](line)),
    })),
  };
}
