import type { ForecastDeviation } from '@treuva/domain/dashboard/forecast';
import { getMonthNumber } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, QueryView, Screen, Section, Text } from '../../components/common';
import { DueInvoicesSection } from '../../components/home/DueInvoicesSection';
import { MonthTable } from '../../components/home/MonthTable';
import { getMonthName } from '../../i18n/i18n';
import { useGetForecastExplanationQuery } from '../../services/dashboard';

function toTableRow({ month, revenue, expenses }: ForecastDeviation) {
  return { label: getMonthName(getMonthNumber(month)), revenue, expenses };
}

export function ForecastScreen() {
  const { t } = useTranslation();
  const query = useGetForecastExplanationQuery();
  return (
    <Screen title={t('home.forecast.title')}>
      <QueryView query={query}>
        {explanation => (
          <>
            <Section title={t('home.forecast.averageTitle')}>
              <Card>
                <Text color="secondary">{t('home.forecast.averageHint')}</Text>
                <MonthTable
                  rows={[
                    ...explanation.averagedMonths.map(toTableRow),
                    { ...explanation.average, label: t('home.forecast.average'), isTotal: true },
                  ]}
                />
                <DetailRow label={t('home.forecast.expectedResult')}>
                  <Amount value={explanation.average.result} />
                </DetailRow>
              </Card>
            </Section>
            {explanation.deviations.length > 0 && (
              <Section title={t('home.forecast.deviationTitle')}>
                <Card>
                  <Text color="secondary">{t('home.forecast.deviationHint')}</Text>
                  <MonthTable rows={explanation.deviations.map(toTableRow)} />
                </Card>
              </Section>
            )}
            <DueInvoicesSection {...explanation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
