import type { DateRange } from '@treuva/domain/dates';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type VatRoutes = {
  Vat: Partial<DateRange> | undefined;
};

export const vatScreens: ScreenDefinitions<VatRoutes> = {};
