import { canClaimInputVat } from '@treuva/domain/books/inputVat';
import type { Company } from '@treuva/domain/contract/company';
import { expenseAmountSchema } from '@treuva/domain/contract/expenses';
import type { ExpenseAmount } from '@treuva/domain/expenses/expense';
import { calculateInputVat } from '@treuva/domain/expenses/postings';
import { sumGross } from '@treuva/domain/expenses/values';
import { HOME_CURRENCY } from '@treuva/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Notice } from '../../common';
import { TextField } from '../../form';
import { AmountRows } from './AmountRows';
import type { ExpenseFormValues } from './expenseForm';
import type { FieldGroupProps } from './useReadingWarnings';

function parseValidAmounts(rows: ExpenseFormValues['amounts']): ExpenseAmount[] {
  return rows
    .filter(row => expenseAmountSchema.isValidSync(row))
    .map(row => ({ ...row, gross: expenseAmountSchema.cast(row).gross }));
}

export function AmountsCard({ form, warnings, company }: FieldGroupProps & { company: Company }) {
  const { control } = form;
  const { t } = useTranslation();
  const [date, currency, rows] = useWatch({ control, name: ['date', 'currency', 'amounts'] });
  const isForeign = currency !== HOME_CURRENCY;
  const claimsInputVat = !isForeign && canClaimInputVat(company, date);
  const amounts = parseValidAmounts(rows);
  return (
    <Card>
      {isForeign && (
        <>
          <TextField
            control={control}
            name="foreignTotal"
            kind="decimal"
            suffix={currency}
            label={t('expenses.foreignTotal')}
            warning={warnings.total}
          />
          <Notice tone="attention" message={t('expenses.editor.foreignHint')} />
        </>
      )}
      <AmountRows form={form} warnings={isForeign ? {} : warnings} showsRates={claimsInputVat} />
      {rows.length > 1 && (
        <DetailRow label={t('common.total')}>
          <Amount value={sumGross(amounts)} />
        </DetailRow>
      )}
      {claimsInputVat && (
        <DetailRow label={t('expenses.inputVat')}>
          <Amount value={calculateInputVat({ date, amounts }, company)} />
        </DetailRow>
      )}
    </Card>
  );
}
