import type { DateRange } from '@treuva/domain/dates';
import type { VatFigure } from '@treuva/domain/vat/figures';
import { useAppNavigation } from '../../navigation/routes';

export function useOpenFigure({ from, to }: DateRange): (figure: VatFigure) => void {
  const navigation = useAppNavigation();
  return figure => navigation.push('VatPostings', { from, to, figure });
}
