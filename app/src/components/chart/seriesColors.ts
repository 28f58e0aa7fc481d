import type { Theme } from '../../theme/themes';
import type { SeriesName } from './chartMonths';

/** The hex alpha that makes forecast bars paler than actual ones. */
const FORECAST_ALPHA = '66';

export function getSeriesColor(
  { tones, colors }: Theme,
  name: SeriesName,
  isForecast: boolean,
): string {
  if (name === 'result') return colors.text;
  if (name === 'receivablesDue') return tones.good.icon;
  const color = name === 'revenue' ? tones.brand.icon : tones.attention.icon;
  return isForecast ? color + FORECAST_ALPHA : color;
}
