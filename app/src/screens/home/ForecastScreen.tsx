import type { ForecastExplanation } from '@treuva/domain/contract/dashboard';
import type { ForecastDeviation } from '@treuva/domain/dashboard/forecast';
import { getMonthNumber } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Button,
  Card,
  DetailRow,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { MonthTable } from '../../components/home/MonthTable';
import { formatMonth, getMonthName } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useGetForecastExplanationQuery, useGetForecastQuery } from '../../services/dashboard';

function toTableRow({ month, revenue, expenses }: ForecastDeviation) {
  return { label: getMonthName(getMonthNumber(month)), revenue, expenses };
}

function DueInvoicesSection({ dueInvoices, hasMoreDueInvoices }: ForecastExplanation) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: forecast } = useGetForecastQuery();
  return (
    <Section title={t('home.figures.receivablesDue')}>
      <Card>
        <Text color="secondary">{t('home.forecast.dueHint')}</Text>
        {forecast?.months.map(({ month, receivablesDue }) => (
          <DetailRow key={month} label={formatMonth(month)}>
            <Amount value={receivablesDue} />
          </DetailRow>
        ))}
      </Card>
      {dueInvoices.length > 0 && (
        <RowGroup>
          {dueInvoices.map(({ id, contactName, number, dueDate, openAmount }) => (
            <ListRow
              key={id}
              title={contactName}
              subtitle={`${number} · ${t('home.dueOn', { date: dueDate })}`}
              trailing={<Amount value={openAmount} showsCurrency={false} />}
              onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
            />
          ))}
        </RowGroup>
      )}
      {(hasMoreDueInvoices || dueInvoices.length === 0) && (
        <Button
          label={t('home.forecast.allOpenInvoices')}
          variant="link"
          onPress={() => navigation.navigate('InvoiceList', { filter: 'open' })}
        />
      )}
    </Section>
  );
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
