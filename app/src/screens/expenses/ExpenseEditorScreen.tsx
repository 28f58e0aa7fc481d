import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { EditorScreen, QueryFallback } from '../../components/common';
import { ExpenseEditor } from '../../components/expenses/editor/ExpenseEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useGetCompanyQuery } from '../../services/company';
import { useGetDocumentQuery } from '../../services/documents';
import { useGetExpenseQuery } from '../../services/expenses';

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>) {
  const { expenseId, documentId } = route.params ?? {};
  const { t } = useTranslation();
  const companyQuery = useGetCompanyQuery();
  const expenseQuery = useGetExpenseQuery(expenseId ? { id: expenseId } : skipToken);
  const documentQuery = useGetDocumentQuery(documentId ? { id: documentId } : skipToken);
  const pendingQuery = [expenseQuery, documentQuery].find(
    query => !query.isUninitialized && !query.currentData,
  );

  if (pendingQuery || !companyQuery.currentData) {
    return (
      <EditorScreen title={t('expenses.expense')}>
        <QueryFallback query={pendingQuery ?? companyQuery} />
      </EditorScreen>
    );
  }
  return (
    <ExpenseEditor
      company={companyQuery.currentData}
      expense={expenseQuery.currentData}
      initialDocument={documentQuery.currentData}
    />
  );
}
