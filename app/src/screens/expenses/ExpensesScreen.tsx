import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SearchBar } from '../../components/common';
import { ExpenseFilterBar, type ExpenseFilter } from '../../components/expenses/ExpenseFilterBar';
import { ExpenseList } from '../../components/expenses/ExpenseList';
import { NewExpenseButton } from '../../components/expenses/NewExpenseButton';
import { ToBookList } from '../../components/expenses/ToBookList';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/routes';

export function ExpensesScreen({ route }: ScreenProps<'Expenses'>) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const [filter, setFilter] = useState<ExpenseFilter>({ status: route.params?.status });
  const toolbar = (
    <>
      <SearchBar label={t('expenses.search')} value={text} onChange={setText} />
      <ExpenseFilterBar filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <Screen
      title={t('expenses.title')}
      layout="list"
      toolbar={toolbar}
      actions={<NewExpenseButton />}
    >
      {filter.status === 'proposed' ? (
        <ToBookList q={q} />
      ) : (
        <ExpenseList key={JSON.stringify(filter)} {...filter} q={q} />
      )}
    </Screen>
  );
}
