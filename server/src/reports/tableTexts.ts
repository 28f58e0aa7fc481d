import { formatDate, formatPeriod, type CalendarDate, type DateRange } from '@treuva/domain/dates';
import type { Language } from '@treuva/domain/languages';
import { getReportLabel, type ReportLabel } from '@treuva/domain/reports/labels';
import { getChart } from '../books/chart';
import type { CompanyContext } from '../context';
import type { TableColumn } from './table';

const AMOUNT_COLUMN_WIDTH = 20;

/** Returns the labels and account names of one export in `language`. */
export async function loadTableTexts(context: CompanyContext, language: Language) {
  const chart = await getChart(context);
  const accountLabels = new Map(
    chart.map(({ number, names }) => [number, `${number} ${names[language]}`]),
  );
  const getLabel = (key: ReportLabel) => getReportLabel(key, language);
  return {
    language,
    getLabel,
    getAccountLabel: (account: string) => accountLabels.get(account) ?? account,
    createColumn: (
      key: ReportLabel,
      type: TableColumn['type'] = 'amount',
      width = AMOUNT_COLUMN_WIDTH,
    ): TableColumn => ({ label: getLabel(key), type, width }),
    createHeading(key: ReportLabel, scope: DateRange | CalendarDate) {
      const isDate = typeof scope === 'string';
      const scopeText = isDate ? formatDate(scope) : formatPeriod(scope);
      return {
        title: getLabel(key),
        subtitle: `${scopeText} · ${getLabel('amountsInChf')}`,
        date: isDate ? scope : scope.to,
      };
    },
  };
}

export type TableTexts = Awaited<ReturnType<typeof loadTableTexts>>;
