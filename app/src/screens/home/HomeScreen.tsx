import { isZero } from '@treuva/domain/money';
import { useState } from 'react';
import { FadeIn, QueryFallback, ScreenFrame, showErrorToast } from '../../components/common';
import { ChartSection } from '../../components/home/ChartSection';
import { FigureSection } from '../../components/home/FigureSection';
import { HomeHeader } from '../../components/home/HomeHeader';
import { OperatorCard } from '../../components/home/OperatorCard';
import { ScanReceiptCard } from '../../components/home/ScanReceiptCard';
import { SetupChecklist } from '../../components/home/SetupChecklist';
import { SwitchoverSection } from '../../components/home/SwitchoverSection';
import { TodoSection } from '../../components/home/TodoSection';
import { WelcomeCard } from '../../components/home/WelcomeCard';
import { usePermission } from '../../hooks/usePermission';
import { useGetDashboardQuery, useLazyGetDashboardQuery } from '../../services/dashboard';

export function HomeScreen() {
  const [year, setYear] = useState<number>();
  const query = useGetDashboardQuery({ year });
  const [loadDashboard] = useLazyGetDashboardQuery();
  const canScan = usePermission('documents.write');
  const canSetUp = usePermission('settings.write');
  const canPost = usePermission('books.write');
  const dashboard = query.data;
  // Opening balances, carried-over invoices and expenses give figures before the set-up is done.
  const isStartingOut = dashboard?.months.every(month => isZero(month.revenue));

  // Loads first, so that a year that is not available offline leaves the current one on screen.
  async function changeYear(selectedYear: number) {
    const { error } = await loadDashboard({ year: selectedYear }, true);
    if (error) showErrorToast(error);
    else setYear(selectedYear);
  }

  return (
    <ScreenFrame pullsToRefresh>
      <HomeHeader />
      {!dashboard && <QueryFallback query={query} />}
      {dashboard && (
        <FadeIn>
          {dashboard.hasFigures ? (
            <FigureSection dashboard={dashboard} onYearChange={value => void changeYear(value)} />
          ) : (
            <WelcomeCard />
          )}
          {isStartingOut && canSetUp && <SetupChecklist />}
          {isStartingOut && canPost && <SwitchoverSection />}
          {dashboard.hasFigures && <ChartSection dashboard={dashboard} />}
          <TodoSection />
          {dashboard.hasFigures && canScan && <ScanReceiptCard />}
          <OperatorCard />
        </FadeIn>
      )}
    </ScreenFrame>
  );
}
