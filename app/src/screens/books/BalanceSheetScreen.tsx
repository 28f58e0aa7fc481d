import type { BalanceSheet } from '@treuva/domain/contract/reports';
import { addDays, formatDate } from '@treuva/domain/dates';
import { useState } from 'react';
import { Column, QueryView, Section } from '../../components/common';
import { NoBalances } from '../../components/reports/NoBalances';
import { ReportDatePicker } from '../../components/reports/ReportDatePicker';
import { ReportScreen } from '../../components/reports/ReportScreen';
import { StatementCard } from '../../components/reports/StatementCard';
import { useReportLabel } from '../../components/reports/useReportLabel';
import { useToday } from '../../hooks/useToday';
import { useGetBalanceSheetQuery } from '../../services/reports';

function hasBalances({ assets, liabilitiesAndEquity }: BalanceSheet): boolean {
  return [...assets, ...liabilitiesAndEquity].some(line => line.accounts.length > 0);
}

function SideSection({
  sheet,
  side,
}: {
  sheet: BalanceSheet;
  side: 'assets' | 'liabilitiesAndEquity';
}) {
  const getLabel = useReportLabel();
  return (
    <Section title={getLabel(side)}>
      <StatementCard
        lines={sheet[side]}
        currentLabel={formatDate(sheet.date)}
        previousLabel={formatDate(sheet.previousDate)}
        range={{ from: addDays(sheet.previousDate, 1), to: sheet.date }}
      />
    </Section>
  );
}

export function BalanceSheetScreen() {
  const [to, setTo] = useState(useToday());
  const query = useGetBalanceSheetQuery({ to });
  return (
    <ReportScreen
      type="balanceSheet"
      range={{ to }}
      picker={<ReportDatePicker value={to} onChange={setTo} />}
    >
      <QueryView query={query}>
        {sheet =>
          hasBalances(sheet) ? (
            <Column>
              <SideSection sheet={sheet} side="assets" />
              <SideSection sheet={sheet} side="liabilitiesAndEquity" />
            </Column>
          ) : (
            <NoBalances />
          )
        }
      </QueryView>
    </ReportScreen>
  );
}
