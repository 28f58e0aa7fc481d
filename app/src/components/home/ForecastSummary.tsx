import type { Forecast } from '@treuva/domain/dashboard/forecast';
import type { Month } from '@treuva/domain/dates';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Button, Column, DetailRow, Divider, Notice } from '../common';

interface ForecastSummaryProps {
  forecast: Forecast;
  firstForecastMonth: Month | null;
}

/** The open amounts that the chart does not show, and how the forecast comes about. */
export function ForecastSummary({ forecast, firstForecastMonth }: ForecastSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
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
  );
}
