import { ACCOUNTS } from '@treuva/domain/books/accounts';
import { ZERO, type Money } from '@treuva/domain/money';
import { useGetBalancesQuery } from '../../services/reports';

/** What filed returns leave unpaid: negative if the company owes it, positive for a refund. */
export function useVatSettlementBalance(): Money {
  const balances = useGetBalancesQuery().data?.items;
  return balances?.find(({ account }) => account === ACCOUNTS.vatSettlement)?.balance ?? ZERO;
}
