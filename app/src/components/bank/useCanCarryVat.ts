import { getAccountPair, type BankLine } from '@treuva/domain/bank/line';
import { getFirstOpenDate } from '@treuva/domain/books/journal';
import { findTaxableAccount } from '@treuva/domain/books/manualEntries';
import { useGetCompanyQuery } from '../../services/company';

export function useCanCarryVat({ direction, bookingDate }: BankLine, account: string): boolean {
  const { data: company } = useGetCompanyQuery();
  if (!company) return false;
  const date = getFirstOpenDate(bookingDate, company.lockDate);
  return findTaxableAccount(getAccountPair(direction, account), { company, date }) !== null;
}
