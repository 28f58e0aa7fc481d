import { MAX_STATEMENT_MEGABYTES } from '@treuva/domain/contract/bank';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { BankLineList } from '../../components/bank/BankLineList';
import { ImportSummarySheet } from '../../components/bank/ImportSummarySheet';
import { useStatementImport } from '../../components/bank/useStatementImport';
import { Button, EmptyState, OfflineHint, Screen } from '../../components/common';
import { usePermission } from '../../hooks/usePermission';

export function BankScreen() {
  const { t } = useTranslation();
  const canImport = usePermission('bank.write');
  const { importStatement, summary, clearSummary } = useStatementImport();

  const footer = canImport && (
    <>
      <OfflineHint />
      <Button
        label={t('bank.import.action')}
        icon={FileUp}
        requiresServer
        onPress={importStatement}
      />
    </>
  );
  const emptyMessage = canImport
    ? t('bank.empty.message', { maxMegabytes: MAX_STATEMENT_MEGABYTES })
    : t('bank.empty.readOnly');
  return (
    <Screen title={t('bank.title')} layout="list" footer={footer}>
      <BankLineList
        emptyState={
          <EmptyState icon={Landmark} title={t('bank.empty.title')} message={emptyMessage} />
        }
      />
      {summary && <ImportSummarySheet summary={summary} onClose={clearSummary} />}
    </Screen>
  );
}
