import type { Expense, ExpenseAmount } from '@treuva/domain/expenses/expense';
import type { Money } from '@treuva/domain/money';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface ExpenseTables {
  expenses: Omit<Expense, 'amounts' | 'inputVat' | 'documentId' | 'createdByName'> & {
    sequence: GeneratedAlways<number>;
    amounts: JSONColumnType<ExpenseAmount[]>;
    inputVat: Generated<Money>;
    /** Booking clears it: from then on the document is a row in `vouchers`. */
    proposedDocumentId: string | null;
    /** `supplier`, normalized for comparison. */
    supplierKey: string;
    searchText: string;
  };
}
