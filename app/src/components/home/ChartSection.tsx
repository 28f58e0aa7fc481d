import type { Dashboard } from '@treuva/domain/contract/dashboard';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetForecastQuery } from '../../services/dashboard';
import { getMonthTitle, toChartMonths } from '../chart/chartMonths';
import { MonthLegend } from '../chart/MonthLegend';
import { MonthlyChart } from '../chart/MonthlyChart';
import { Card, Column, Fill, IconButton, Row, Section, Text } from '../common';
import { ForecastSummary } from './ForecastSummary';

export function ChartSection({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { data: forecast } = useGetForecastQuery();
  const months = useMemo(
    () => toChartMonths(dashboard.months, forecast?.months ?? []),
    [dashboard.months, forecast?.months],
  );
  const [tappedIndex, setTappedIndex] = useState(dashboard.months.length - 1);
  const index = Math.min(tappedIndex, months.length - 1);
  const month = months[index];

  return (
    <Section title={t('home.chart.title')}>
      <Card>
        <MonthlyChart months={months} selectedIndex={index} onSelect={setTappedIndex} />
        {month && (
          <Column $gap={0}>
            <Row $gap={0}>
              <Fill>
                <Text variant="strong">{getMonthTitle(t, month)}</Text>
              </Fill>
              <IconButton
                icon={ChevronLeft}
                label={t('home.chart.previousMonth')}
                disabled={index === 0}
                onPress={() => setTappedIndex(index - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('home.chart.nextMonth')}
                disabled={index === months.length - 1}
                onPress={() => setTappedIndex(index + 1)}
              />
            </Row>
            <MonthLegend month={month} />
          </Column>
        )}
        {forecast && (
          <ForecastSummary forecast={forecast} firstForecastMonth={dashboard.firstForecastMonth} />
        )}
      </Card>
    </Section>
  );
}
