import type { BankLine } from '@treuva/domain/bank/line';
import type { Suggestion } from '@treuva/domain/bank/suggestions';
import { ACCOUNTS } from '@treuva/domain/books/accounts';
import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { isPositive } from '@treuva/domain/money';
import { calculateExcess } from '@treuva/domain/payments/payments';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import {
  useAssignBankLineMutation,
  useBookBankLineToAccountMutation,
  useMatchBankLineMutation,
  usePayExpenseWithBankLineMutation,
  useSetBankLineAsideMutation,
} from '../../services/bank';
import { showSuccessToast } from '../common';
import { useConfirmOverpayment } from '../payments/useConfirmOverpayment';

export interface ResolutionSheetProps {
  line: BankLine;
  /** Called after `onClose`. */
  onResolve: (line: BankLine) => void;
  onClose: () => void;
}

type PayableInvoice = Pick<InvoiceHeader, 'id' | 'contactName' | 'openAmount'>;

export function useLineResolution({ id, amount }: BankLine) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmOverpayment = useConfirmOverpayment();
  const [assignLine] = useAssignBankLineMutation();
  const [bookLine] = useBookBankLineToAccountMutation();
  const [matchLine] = useMatchBankLineMutation();
  const [payExpense] = usePayExpenseWithBankLineMutation();
  const [setLineAside] = useSetBankLineAsideMutation();

  function finishReview({ status }: BankLine) {
    showSuccessToast(t(`bank.toasts.${status}`));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function awaitResolution(request: Promise<{ data?: BankLine }>) {
    const { data: resolvedLine } = await request;
    if (resolvedLine) finishReview(resolvedLine);
  }

  async function assignToInvoice(invoice: PayableInvoice) {
    const excess = calculateExcess(invoice, amount);
    const acceptOverpayment = isPositive(excess);
    if (acceptOverpayment && !(await confirmOverpayment(excess, invoice.contactName))) return;
    await awaitResolution(assignLine({ id, invoiceId: invoice.id, acceptOverpayment }));
  }

  function acceptSuggestion({ type, id: targetId, name, amount: openAmount }: Suggestion) {
    if (type === 'entry') return awaitResolution(matchLine({ id, entryId: targetId }));
    if (type === 'expense') return awaitResolution(payExpense({ id, expenseId: targetId }));
    return assignToInvoice({ id: targetId, contactName: name ?? '', openAmount });
  }

  const settleVat = () => awaitResolution(bookLine({ id, account: ACCOUNTS.vatSettlement }));
  const setAside = () => awaitResolution(setLineAside({ id }));

  return { acceptSuggestion, assignToInvoice, settleVat, setAside, finishReview };
}
