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
  const dashboard = query.data;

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
      {dashboard?.hasFigures === false && (
        <FadeIn>
          <WelcomeCard />
          <TodoSection />
          {canSetUp && <SetupChecklist />}
          {canSetUp && <SwitchoverSection />}
          <OperatorCard />
        </FadeIn>
      )}
      {dashboard?.hasFigures && (
        <FadeIn>
          <FigureSection dashboard={dashboard} onYearChange={value => void changeYear(value)} />
          <ChartSection dashboard={dashboard} />
          <TodoSection />
          {canScan && <ScanReceiptCard />}
          <OperatorCard />
        </FadeIn>
      )}
    </ScreenFrame>
  );
}
