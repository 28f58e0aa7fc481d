import type { InvoiceLineValues } from '@treuva/domain/contract/invoices';
import { invoiceLineSchema } from '@treuva/domain/invoices/schemas';
import { calculateLineNet } from '@treuva/domain/invoices/totals';
import type { Money } from '@treuva/domain/money';
import { percentageSchema, quantitySchema, unitPriceSchema } from '@treuva/domain/schemas/decimals';
import { object } from 'yup';
import { useSchemaForm } from '../../form';

const amountFields = {
  quantity: quantitySchema.required('required'),
  unitPrice: unitPriceSchema.required('required'),
  // An emptied field means no discount.
  discountPct: percentageSchema.transform((value: unknown) => value ?? '0').required('required'),
};

const amountsSchema = object(amountFields);
const lineFormSchema = invoiceLineSchema.shape(amountFields).test('name', (line, context) => {
  // The copied name keeps the line valid if its item is deleted.
  const lacksName = Boolean(line.itemId) && !line.name;
  return !lacksName || context.createError({ path: 'name', message: 'required' });
});

export function useLineForm(line: InvoiceLineValues) {
  return useSchemaForm(lineFormSchema, line);
}

export type LineFormControl = ReturnType<typeof useLineForm>['control'];

/** Returns null while a typed amount is not valid. */
export function calculateTypedNet(typedValues: Partial<InvoiceLineValues>): Money | null {
  return amountsSchema.isValidSync(typedValues)
    ? calculateLineNet(amountsSchema.cast(typedValues))
    : null;
}
