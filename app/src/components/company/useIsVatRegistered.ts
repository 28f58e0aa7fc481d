import { useGetCompanyQuery } from '../../services/company';

/** Whether a screen may mention VAT. False while the company loads. */
export function useIsVatRegistered(): boolean {
  return useGetCompanyQuery().data?.vatRegistered ?? false;
}
