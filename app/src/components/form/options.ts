import { LANGUAGE_NAMES, LANGUAGES } from '@treuva/domain/languages';
import { formatPercentage } from '@treuva/domain/money';
import { VAT_RATES } from '@treuva/domain/vatRates';

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export const VAT_RATE_OPTIONS = VAT_RATES.map(value => ({ value, label: formatPercentage(value) }));
