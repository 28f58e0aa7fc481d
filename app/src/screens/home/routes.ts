import type { DateRange } from '@treuva/domain/dates';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type HomeRoutes = {
  FigureBreakdown: { figure: 'revenue' | 'expenses' | 'result' } & DateRange;
};

export const homeScreens: ScreenDefinitions<HomeRoutes> = {};
