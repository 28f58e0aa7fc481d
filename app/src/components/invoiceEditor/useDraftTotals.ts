import type { Company } from '@treuva/domain/contract/company';
import { calculateTotals } from '@treuva/domain/invoices/totals';
import { isVatRegisteredOn } from '@treuva/domain/vatRates';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useToday';
import type { SendableDraft } from './send/sendableDraft';

/** The totals that the draft would have if it were sent today. */
export function useDraftTotals(
  company: Company,
  { lines, issueDate }: Pick<SendableDraft, 'lines' | 'issueDate'>,
) {
  const today = useToday();
  const isVatRegistered = isVatRegisteredOn(company, issueDate ?? today);
  const totals = useMemo(() => calculateTotals(lines, isVatRegistered), [lines, isVatRegistered]);
  return { totals, isVatRegistered };
}
