import type { Dashboard } from '@treuva/domain/contract/dashboard';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useGetForecastQuery } from '../../services/dashboard';
import { toChartMonths } from '../chart/chartMonths';
import { MonthLegend } from '../chart/MonthLegend';
import { MonthlyChart } from '../chart/MonthlyChart';
import {
  Amount,
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  Fill,
  IconButton,
  Notice,
  Row,
  Section,
  Text,
} from '../common';

export function ChartSection({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: forecast } = useGetForecastQuery();
  const months = useMemo(
    () => toChartMonths(dashboard.months, forecast?.months ?? []),
    [dashboard.months, forecast?.months],
  );
  const [tappedIndex, setTappedIndex] = useState(dashboard.months.length - 1);
  const index = Math.min(tappedIndex, months.length - 1);
  const month = months[index];
  const { firstForecastMonth } = dashboard;

  return (
    <Section title={t('home.chart.title')}>
      <Card>
        <MonthlyChart months={months} selectedIndex={index} onSelect={setTappedIndex} />
        {month && (
          <Column $gap={0}>
            <Row $gap={0}>
              <Fill>
                <Text variant="strong">
                  {t(month.isForecast ? 'home.chart.forecastMonth' : 'home.chart.month', {
                    month: month.month,
                  })}
                </Text>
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
          <Column>
            <Divider />
            <Column $gap={4}>
              <DetailRow label={t('home.forecast.dueThisMonth')}>
                <Amount value={forecast.dueRestOfThisMonth} variant="body" />
              </DetailRow>
              <DetailRow label={t('home.figures.overdue')}>
                <Amount value={forecast.overdue} variant="body" />
              </DetailRow>
            </Column>
            {forecast.enoughData ? (
              <Button
                label={t('home.forecast.explain')}
                icon={Info}
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate('Forecast')}
              />
            ) : (
              <Notice
                tone="neutral"
                title={t('home.forecast.notEnoughData')}
                message={
                  firstForecastMonth
                    ? t('home.forecast.availableFrom', { month: firstForecastMonth })
                    : t('home.forecast.requirement')
                }
              />
            )}
          </Column>
        )}
      </Card>
    </Section>
  );
}
