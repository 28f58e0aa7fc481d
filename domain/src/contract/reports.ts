import { object } from 'yup';
import type { Money } from '../money';
import { dateRangeFields } from '../schemas/primitives';
import { declareJson, type Endpoints } from './endpoint';

export interface AccountBalance {
  account: string;
  debit: Money;
  credit: Money;
  /** Debit minus credit. */
  balance: Money;
}

export const reportEndpoints = {
  getBalances: {
    method: 'GET',
    path: '/reports/balances',
    access: 'records.read',
    summary: 'Sum each account over a period, all time by default.',
    input: object(dateRangeFields),
    output: declareJson<{ items: AccountBalance[] }>(),
  },
} satisfies Endpoints;
