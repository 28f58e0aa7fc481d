import type { DateRange } from '@treuva/domain/dates';
import type { VatFigure } from '@treuva/domain/vat/figures';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { VatPostingsScreen } from './VatPostingsScreen';
import { VatScreen } from './VatScreen';

export type VatRoutes = {
  /** Without a period, the screen opens the next one to file. */
  Vat: Partial<DateRange> | undefined;
  VatPostings: DateRange & { figure: VatFigure };
};

export const vatScreens: ScreenDefinitions<VatRoutes> = {
  Vat: { component: VatScreen },
  VatPostings: { component: VatPostingsScreen },
};
