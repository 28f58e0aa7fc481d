import { TABLE_FORMATS, type LedgerRow } from '@treuva/domain/contract/reports';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../components/books/AccountMenu';
import { LedgerRowCard } from '../../components/books/LedgerRowCard';
import { LedgerSummaryCard } from '../../components/books/LedgerSummaryCard';
import { NoPostings } from '../../components/books/NoPostings';
import { useAccountName } from '../../components/books/useAccountName';
import { usePeriodState } from '../../components/books/usePeriodPresets';
import { FilterBar, PagedList, Screen, Text } from '../../components/common';
import { ExportMenu } from '../../components/reports/ExportMenu';
import { ReportPeriodPicker } from '../../components/reports/ReportPeriodPicker';
import { usePermission } from '../../hooks/usePermission';
import { useShareDownload } from '../../hooks/useShareDownload';
import type { ScreenProps } from '../../navigation/routes';
import {
  useExportAccountLedgerMutation,
  useGetAccountLedgerInfiniteQuery,
} from '../../services/reports';

export function AccountLedgerScreen({ route }: ScreenProps<'AccountLedger'>) {
  const { account, from, to } = route.params;
  const { t } = useTranslation();
  const getAccountName = useAccountName();
  const canEdit = usePermission('books.write');
  const [period, setPeriod] = usePeriodState(from && to && { from, to });
  const query = useGetAccountLedgerInfiniteQuery({ account, ...period });
  const [exportLedger] = useExportAccountLedgerMutation();
  const shareLedger = useShareDownload(exportLedger);
  const firstPage = query.currentData?.pages[0];

  const actions = (
    <>
      <ExportMenu
        formats={TABLE_FORMATS}
        onExport={options => shareLedger({ ...options, ...period, account })}
      />
      {canEdit && <AccountMenu number={account} />}
    </>
  );
  const toolbar = (
    <>
      <Text variant="heading">{getAccountName(account)}</Text>
      <FilterBar>
        <ReportPeriodPicker value={period} onChange={setPeriod} />
      </FilterBar>
    </>
  );
  return (
    <Screen
      title={`${t('books.account')} ${account}`}
      layout="list"
      actions={actions}
      toolbar={toolbar}
    >
      <PagedList<LedgerRow>
        query={query}
        header={firstPage && <LedgerSummaryCard account={account} movement={firstPage} />}
        renderItem={row => <LedgerRowCard account={account} row={row} />}
        emptyState={<NoPostings />}
      />
    </Screen>
  );
}
