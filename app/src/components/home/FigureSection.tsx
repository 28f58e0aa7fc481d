import type { Dashboard } from '@treuva/domain/contract/dashboard';
import type { FigureName } from '@treuva/domain/dashboard/figures';
import { getMonthNumber } from '@treuva/domain/dates';
import { isNegative, isZero } from '@treuva/domain/money';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { Column, Fill, FilterChip, OptionSheet, Row, Text } from '../common';
import { FigureCard } from './FigureCard';

interface FigureSectionProps {
  dashboard: Dashboard;
  onYearChange: (year: number) => void;
}

export function FigureSection({ dashboard, onYearChange }: FigureSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const yearSheet = useDisclosure();
  const { from, to, availableYears } = dashboard;
  const receivablesCaption = to < useToday() ? t('home.asOfToday') : undefined;

  const formatYear = (year: number) =>
    getMonthNumber(from) === 1 ? String(year) : `${year}/${String(year + 1).slice(2)}`;
  const getFigureProps = (figure: FigureName) => ({
    label: t(`home.figures.${figure}`),
    value: dashboard[figure],
    previousValue: dashboard.previous[figure],
    onPress: () => navigation.navigate('FigureBreakdown', { figure, from, to }),
  });

  return (
    <Column $gap={8}>
      <Row>
        <Fill>
          <Text role="heading" variant="heading">
            {t('home.fiscalYear')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('home.periodInChf', { from, to })}
          </Text>
        </Fill>
        {availableYears.length > 1 && (
          <FilterChip
            label={formatYear(dashboard.year)}
            icon={ChevronDown}
            onPress={yearSheet.open}
          />
        )}
      </Row>
      <Row $wrap $align="stretch">
        <FigureCard
          {...getFigureProps('result')}
          icon={Scale}
          tone={isNegative(dashboard.result) ? 'danger' : 'good'}
          isWide
        />
        <FigureCard {...getFigureProps('revenue')} icon={HandCoins} tone="brand" />
        <FigureCard {...getFigureProps('expenses')} icon={ReceiptText} tone="attention" />
        <FigureCard
          label={t('home.figures.open')}
          value={dashboard.openReceivables}
          caption={receivablesCaption}
          icon={Hourglass}
          tone="neutral"
          onPress={() => navigation.navigate('InvoiceList', { filter: 'open' })}
        />
        <FigureCard
          label={t('home.figures.overdue')}
          value={dashboard.overdueTotal}
          caption={receivablesCaption}
          icon={ClockAlert}
          tone={isZero(dashboard.overdueTotal) ? 'neutral' : 'danger'}
          onPress={() => navigation.navigate('InvoiceList', { filter: 'overdue' })}
        />
      </Row>
      {yearSheet.isOpen && (
        <OptionSheet
          title={t('home.fiscalYear')}
          options={availableYears.map(year => ({ value: year, label: formatYear(year) }))}
          selectedValue={dashboard.year}
          onSelect={onYearChange}
          onClose={yearSheet.close}
        />
      )}
    </Column>
  );
}
