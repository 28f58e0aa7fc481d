import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListTree from 'lucide-react-native/icons/list-tree';
import Scale from 'lucide-react-native/icons/scale';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { ClosingSection } from '../../components/books/ClosingSection';
import { NewEntryButton } from '../../components/books/NewEntryButton';
import { LinkRow, RowGroup, Screen, Section } from '../../components/common';
import { useReportLabel } from '../../components/reports/useReportLabel';
import { useAppNavigation } from '../../navigation/routes';

const REPORT_LINKS = [
  { type: 'incomeStatement', route: 'IncomeStatement', icon: ChartColumn },
  { type: 'balanceSheet', route: 'BalanceSheet', icon: Scale },
  { type: 'trialBalance', route: 'TrialBalance', icon: Table },
  { type: 'agedReceivables', route: 'AgedReceivables', icon: Hourglass },
] as const;

export function BooksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getLabel = useReportLabel();
  return (
    <Screen title={t('books.title')} actions={<NewEntryButton isIconOnly />}>
      <RowGroup>
        <LinkRow
          label={getLabel('journal')}
          icon={BookOpen}
          onPress={() => navigation.navigate('Journal')}
        />
        <LinkRow
          label={t('books.accounts.title')}
          icon={ListTree}
          onPress={() => navigation.navigate('Accounts')}
        />
      </RowGroup>
      <Section title={t('reports.title')}>
        <RowGroup>
          {REPORT_LINKS.map(({ type, route, icon }) => (
            <LinkRow
              key={type}
              label={getLabel(type)}
              icon={icon}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      </Section>
      <ClosingSection />
    </Screen>
  );
}
