import { getAbsoluteMoney, isNegative, isZero, type Money } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { NoPostings } from '../../components/books/NoPostings';
import { usePeriodState } from '../../components/books/usePeriodPresets';
import { Amount, Card, Column, QueryView, Text } from '../../components/common';
import { ReportPeriodPicker } from '../../components/reports/ReportPeriodPicker';
import { ReportScreen } from '../../components/reports/ReportScreen';
import { StatementCard } from '../../components/reports/StatementCard';
import { useReportLabel } from '../../components/reports/useReportLabel';
import { useGetIncomeStatementQuery } from '../../services/reports';

function ResultCard({ result }: { result: Money }) {
  const { t } = useTranslation();
  const isLoss = isNegative(result);
  const tone = isLoss ? 'danger' : 'good';
  return (
    <Card $tone={tone}>
      <Column $gap={2}>
        <Text variant="label" color={tone}>
          {isLoss ? t('reports.loss') : t('reports.profit')}
        </Text>
        <Amount value={getAbsoluteMoney(result)} variant="figure" />
      </Column>
    </Card>
  );
}

export function IncomeStatementScreen() {
  const { t } = useTranslation();
  const getLabel = useReportLabel();
  const [period, setPeriod] = usePeriodState();
  const query = useGetIncomeStatementQuery(period);
  return (
    <ReportScreen
      type="incomeStatement"
      range={period}
      picker={<ReportPeriodPicker value={period} onChange={setPeriod} />}
    >
      <QueryView query={query}>
        {({ lines, result }) =>
          lines.every(line => line.accounts.length === 0) ? (
            <NoPostings message={t('reports.noIncomeOrExpenses')} />
          ) : (
            <Column>
              {!isZero(result) && <ResultCard result={result} />}
              <StatementCard
                lines={lines}
                currentLabel={getLabel('currentPeriod')}
                previousLabel={getLabel('previousYear')}
                range={period}
              />
            </Column>
          )
        }
      </QueryView>
    </ReportScreen>
  );
}
