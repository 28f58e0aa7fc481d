import { MAX_STATEMENT_MEGABYTES } from '@treuva/domain/contract/bank';
import { useTranslation } from 'react-i18next';
import { isFailure } from '../../api/requestError';
import { translateError } from '../../i18n/i18n';
import { useImportBankStatementMutation } from '../../services/bank';
import { useConfirm } from '../common';
import { usePickImportFile } from '../files/usePickImportFile';

export function useStatementImport() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const pickImportFile = usePickImportFile(MAX_STATEMENT_MEGABYTES);
  const [uploadStatement, { data: summary, reset: clearSummary }] =
    useImportBankStatementMutation();

  async function importStatement() {
    const file = await pickImportFile();
    if (!file) return;
    const { error } = await uploadStatement({ file });
    if (!isFailure(error) || error.code !== 'other_bank_account') return;

    const isConfirmed = await confirm({
      title: t('bank.import.otherAccount.title'),
      message: `${translateError(error)} ${t('bank.import.otherAccount.message')}`,
      confirmLabel: t('bank.import.otherAccount.confirm'),
    });
    if (isConfirmed) await uploadStatement({ file, input: { acceptOtherAccount: true } });
  }

  return { importStatement, summary, clearSummary };
}
