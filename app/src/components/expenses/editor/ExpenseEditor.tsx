import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/routes';
import { EditorScreen, showSuccessToast } from '../../common';
import { createSubmitAction } from '../../form';
import { AmountsCard } from './AmountsCard';
import { AttachReceipt } from './AttachReceipt';
import { DetailsCard } from './DetailsCard';
import type { ExpenseFormOutput } from './expenseForm';
import { PaymentCard } from './PaymentCard';
import { ReceiptCard } from './ReceiptCard';
import { SupplierCard } from './SupplierCard';
import { useExpenseForm, type ExpenseSource } from './useExpenseForm';
import { useSaveExpense } from './useSaveExpense';

export function ExpenseEditor(source: ExpenseSource) {
  const { company, expense } = source;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, warnings, document, isReadingApplied, isDirty, applyReading, setDocumentId } =
    useExpenseForm(source);
  const proposalId = expense?.status === 'proposed' ? expense.id : undefined;
  const { action, saveExpense } = useSaveExpense(proposalId);
  const allowLeaving = useDiscardGuard(isDirty);

  /** Booking a receipt or proposal from the expense list returns there, ready for the next one. */
  function leaveEditor(expenseId: string) {
    const hasBookedProposal = proposalId !== undefined && action === 'book';
    const isListInStack = navigation.getState().routes.some(({ name }) => name === 'Expenses');
    allowLeaving();
    if (expense && !hasBookedProposal) navigation.popTo('ExpenseDetail', { expenseId });
    else if (isListInStack) navigation.popTo('Expenses');
    else navigation.goBack();
  }

  async function saveAndLeave(values: ExpenseFormOutput) {
    const savedExpense = await saveExpense(values);
    if (!savedExpense) return;
    showSuccessToast(t(`expenses.${action}.done`, { total: savedExpense.total }));
    leaveEditor(savedExpense.id);
  }

  return (
    <EditorScreen
      title={t('expenses.expense')}
      saveLabel={t(`expenses.${action}.action`)}
      onSave={createSubmitAction(form, saveAndLeave)}
    >
      {document ? (
        <ReceiptCard
          document={document}
          isApplied={isReadingApplied}
          onApply={applyReading}
          onRemove={() => setDocumentId(null)}
        />
      ) : (
        <AttachReceipt onAttach={setDocumentId} />
      )}
      <AmountsCard form={form} warnings={warnings} company={company} />
      <SupplierCard form={form} warnings={warnings} preselectsLastValues={!expense} />
      <PaymentCard form={form} warnings={warnings} />
      <DetailsCard form={form} warnings={warnings} />
    </EditorScreen>
  );
}
