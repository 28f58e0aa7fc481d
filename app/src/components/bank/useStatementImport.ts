import { MAX_STATEMENT_MEGABYTES } from '@treuva/domain/contract/bank';
import { BYTES_PER_MEGABYTE } from '@treuva/domain/contract/endpoint';
import { useTranslation } from 'react-i18next';
import { isFailure } from '../../api/requestError';
import { useEnvironment } from '../../environment';
import { translateError } from '../../i18n/i18n';
import { useImportBankStatementMutation } from '../../services/bank';
import { showErrorToast, useConfirm } from '../common';

export function useStatementImport() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { filePicker } = useEnvironment().device;
  const [uploadStatement, { data: summary, reset: clearSummary }] =
    useImportBankStatementMutation();

  async function importStatement() {
    const [file] = await filePicker.pickFiles('any', 1);
    if (!file) return;
    if ((file.sizeBytes ?? 0) > MAX_STATEMENT_MEGABYTES * BYTES_PER_MEGABYTE) {
      return showErrorToast(t('errors.file_too_large', { maxMegabytes: MAX_STATEMENT_MEGABYTES }));
    }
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
