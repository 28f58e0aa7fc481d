import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Screen, SearchBar } from '../../components/common';
import { ExpenseFilterBar, type ExpenseFilter } from '../../components/expenses/ExpenseFilterBar';
import { ExpenseList } from '../../components/expenses/ExpenseList';
import { ToBookList } from '../../components/expenses/ToBookList';
import { useNewExpenseActions } from '../../components/expenses/useNewExpenseActions';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/routes';

export function ExpensesScreen({ route }: ScreenProps<'Expenses'>) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const [filter, setFilter] = useState<ExpenseFilter>({ status: route.params?.status });
  const newExpenseActions = useNewExpenseActions();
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
      actions={<ActionMenu label={t('expenses.new')} icon={Plus} actions={newExpenseActions} />}
    >
      {filter.status === 'proposed' ? (
        <ToBookList q={q} />
      ) : (
        <ExpenseList key={JSON.stringify(filter)} {...filter} q={q} />
      )}
    </Screen>
  );
}
