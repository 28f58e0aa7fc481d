import type { FigureName } from '@treuva/domain/dashboard/figures';
import type { DateRange } from '@treuva/domain/dates';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { FigureBreakdownScreen } from './FigureBreakdownScreen';
import { ForecastScreen } from './ForecastScreen';

export type HomeRoutes = {
  FigureBreakdown: { figure: FigureName } & DateRange;
  Forecast: undefined;
};

export const homeScreens: ScreenDefinitions<HomeRoutes> = {
  FigureBreakdown: { component: FigureBreakdownScreen },
  Forecast: { component: ForecastScreen },
};
