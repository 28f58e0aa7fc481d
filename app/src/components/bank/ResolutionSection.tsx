import { hasOwnPosting, type BankLine } from '@treuva/domain/bank/line';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { useReopenBankLineMutation } from '../../services/bank';
import { LinkRow, Notice, RowGroup, showSuccessToast } from '../common';
import { ReasonSheet } from '../form';

/** For a line that is booked or set aside. */
export function ResolutionSection({ line, canReopen }: { line: BankLine; canReopen: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const [reopenLine] = useReopenBankLineMutation();
  const { id, invoiceId, entryId } = line;

  async function returnToReview(reason?: string) {
    const { error } = await reopenLine({ id, reason });
    if (error) return;
    sheet.close();
    showSuccessToast(t('bank.toasts.review'));
  }

  if (!entryId && !canReopen) return null;
  return (
    <>
      {line.hasDeferredDetails && canReopen && <Notice message={t('bank.line.deferredDetails')} />}
      <RowGroup>
        {invoiceId !== null && (
          <LinkRow
            label={t('bank.line.showInvoice')}
            icon={FileText}
            onPress={() => navigation.push('InvoiceDetail', { invoiceId })}
          />
        )}
        {entryId !== null && (
          <LinkRow
            label={t('bank.line.showEntry')}
            icon={BookOpen}
            onPress={() => navigation.push('JournalEntry', { entryId })}
          />
        )}
        {canReopen && (
          <LinkRow
            label={t('bank.reopen.action')}
            icon={Undo}
            onPress={hasOwnPosting(line) ? sheet.open : () => returnToReview()}
            requiresServer
          />
        )}
      </RowGroup>
      {sheet.isOpen && (
        <ReasonSheet
          title={t('bank.reopen.action')}
          message={t('bank.reopen.message', { amount: line.amount })}
          submitLabel={t('bank.reopen.submit')}
          onSubmit={returnToReview}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
