import { expect, it } from '@jest/globals';
import { applyDocument, createEmptyValues } from './expenseForm';

const TODAY = '2027-01-07';
const PRIVATELY_PAID = {
  ...createEmptyValues({ vatRegistered: false }, TODAY),
  paymentMethod: 'private',
};

function applySuggestion(overrides) {
  const suggestion = { total: '29.90', vat: [], ...overrides };
  return applyDocument(PRIVATELY_PAID, { suggestion }, TODAY);
}

it('keeps the chosen payment method when a receipt is applied', () => {
  expect(applySuggestion({ dueDate: null }).paymentMethod).toBe('private');
});

it('marks the expense as unpaid when a bill with a due date is applied', () => {
  expect(applySuggestion({ dueDate: '2027-02-06' }).paymentMethod).toBe('unpaid');
});
