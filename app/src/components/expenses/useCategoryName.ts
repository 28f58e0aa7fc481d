import {
  EXPENSE_CATEGORIES,
  findCategory,
  isPurchaseAccount,
} from '@treuva/domain/expenses/categories';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useAccountName, useChart } from '../books/useAccountName';
import type { Option } from '../common';

/** Returns a lookup from an account to its everyday name, or else to its name in the chart. */
export function useCategoryName(): (account: string) => string {
  const language = useLanguage();
  const getAccountName = useAccountName();
  return account => findCategory(account)?.names[language] ?? getAccountName(account);
}

/** The categories, followed by every other account that an expense may debit. */
export function useCategoryOptions(): Option<string>[] {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const chartAccounts = useChart().map(({ number }) => number);
  const accounts = new Set([
    ...EXPENSE_CATEGORIES.map(({ account }) => account),
    ...chartAccounts.filter(isPurchaseAccount),
  ]);
  return [...accounts].map(account => ({
    value: account,
    label: getCategoryName(account),
    description: t('expenses.accountNumber', { account }),
  }));
}
