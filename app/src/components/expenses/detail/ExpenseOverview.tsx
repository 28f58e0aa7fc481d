import { formatDate } from '@treuva/domain/dates';
import type { Expense } from '@treuva/domain/expenses/expense';
import { formatAmount, formatChf, formatPercentage, isPositive } from '@treuva/domain/money';
import { formatReference } from '@treuva/domain/swiss/reference';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import {
  Amount,
  Card,
  Column,
  DetailRow,
  Divider,
  IconTile,
  ListRow,
  Row,
  Text,
} from '../../common';
import { useIsVatRegistered } from '../../company/useIsVatRegistered';
import { getCategoryIcon } from '../categoryIcons';
import { ExpenseStatusChip } from '../ExpenseStatusChip';
import { useCategoryName } from '../useCategoryName';

function AmountDetails({ expense }: { expense: Expense }) {
  const { amounts, inputVat, currency, foreignTotal } = expense;
  const { t } = useTranslation();
  const showsRates = useIsVatRegistered() && amounts.some(({ vatRate }) => vatRate);
  return (
    <>
      <DetailRow label={t('expenses.foreignTotal')}>
        {foreignTotal && `${currency} ${formatAmount(foreignTotal)}`}
      </DetailRow>
      {showsRates &&
        amounts.map(({ gross, vatRate }, index) => (
          <DetailRow
            key={index}
            label={
              vatRate
                ? t('expenses.grossAtRate', { rate: formatPercentage(vatRate) })
                : t('expenses.withoutVat')
            }
          >
            {formatChf(gross)}
          </DetailRow>
        ))}
      <DetailRow label={t('expenses.inputVat')}>
        {isPositive(inputVat) ? formatChf(inputVat) : null}
      </DetailRow>
    </>
  );
}

export function ExpenseOverview({ expense }: { expense: Expense }) {
  const { contactId, description, account, dueDate, paidDate, paymentMethod, reference } = expense;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getCategoryName = useCategoryName();
  return (
    <Card>
      <Row>
        <ExpenseStatusChip expense={expense} />
      </Row>
      <Column $gap={0}>
        <Amount variant="display" value={expense.total} />
        {description ? <Text color="secondary">{description}</Text> : null}
      </Column>
      <Column $gap={0}>
        <Divider />
        <ListRow
          title={expense.supplier}
          subtitle={`${getCategoryName(account)} · ${t('expenses.accountNumber', { account })}`}
          leading={<IconTile icon={getCategoryIcon(account)} size={40} />}
          onPress={
            contactId ? () => navigation.navigate('ContactDetail', { contactId }) : undefined
          }
        />
        <Divider />
      </Column>
      <Column $gap={8}>
        <DetailRow label={t('common.date')}>{formatDate(expense.date)}</DetailRow>
        <DetailRow label={t('expenses.dueDate')}>{dueDate && formatDate(dueDate)}</DetailRow>
        {paymentMethod !== 'unpaid' && (
          <DetailRow label={t('expenses.payment')}>
            {[t(`expenses.paymentMethod.${paymentMethod}`), paidDate && formatDate(paidDate)]
              .filter(Boolean)
              .join(' · ')}
          </DetailRow>
        )}
        <DetailRow label={t('invoices.reference')}>
          {reference && formatReference(reference)}
        </DetailRow>
        <AmountDetails expense={expense} />
        <DetailRow label={t('expenses.enteredBy')}>{expense.createdByName}</DetailRow>
      </Column>
    </Card>
  );
}
