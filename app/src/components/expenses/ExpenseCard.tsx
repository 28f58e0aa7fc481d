import { formatDate } from '@treuva/domain/dates';
import type { Expense } from '@treuva/domain/expenses/expense';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Card, Fill, IconTile, Row, Text, Touchable } from '../common';
import { getCategoryIcon } from './categoryIcons';
import { ExpenseStatusChip } from './ExpenseStatusChip';
import { useCategoryName } from './useCategoryName';

const Surface = styled(Card)`
  flex-direction: row;
  padding: 12px;
`;

export const ExpenseCard = memo(function ExpenseCard({ expense }: { expense: Expense }) {
  const { id, status, supplier, description, account, date, dueDate, total } = expense;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getCategoryName = useCategoryName();
  const isReversed = status === 'reversed';
  return (
    <Touchable onPress={() => navigation.navigate('ExpenseDetail', { expenseId: id })}>
      <Surface>
        <IconTile
          icon={getCategoryIcon(account)}
          tone={isReversed ? 'neutral' : 'brand'}
          size={40}
        />
        <Fill $gap={4}>
          <Row $align="flex-start">
            <Fill>
              <Text variant="strong" numberOfLines={2}>
                {supplier}
              </Text>
            </Fill>
            <Amount value={total} color={isReversed ? 'secondary' : 'default'} />
          </Row>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {`${formatDate(date)} · ${description ?? getCategoryName(account)}`}
          </Text>
          {status !== 'paid' && (
            <Row>
              <ExpenseStatusChip expense={expense} />
              <Fill>
                <Text variant="caption" color="secondary" numberOfLines={2}>
                  {status === 'unpaid' && t('expenses.dueOn', { dueDate })}
                  {status === 'proposed' && expense.createdByName}
                </Text>
              </Fill>
            </Row>
          )}
        </Fill>
      </Surface>
    </Touchable>
  );
});
