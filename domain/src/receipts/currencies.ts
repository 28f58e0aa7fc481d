import { HOME_CURRENCY } from '../money';
import { scoreSignals, selectBest } from './candidates';
import type { Finding } from './suggestion';

const CODE_PATTERN =
  /(?<![A-Z])(CHF|EUR|USD|GBP|CAD|AUD|NZD|SEK|NOK|DKK|PLN|CZK|HUF|JPY|CNY|HKD|SGD|MYR|AED)(?![A-Z])/;

const SYMBOL_PATTERNS: [currency: string, RegExp][] = [
  ['CHF', /chf|(?<![.a-z])s?frs?\.? ?(?=$|[\d'’]+[.,][\d–-])|franken\b/i],
  ['EUR', /€|\beuro?s?(?![a-z])/i],
  ['GBP', /£ ?\d/],
  ['MYR', /\bRM(?![a-z])/i],
];

const DOLLAR_PATTERN = /\$ ?\d+[.,]\d\d|[.,]\d\d ?\$/;
const CANADIAN_TAX_PATTERN = /\b(TPS|TVQ|HST|QST)\b/;
const SWISS_ORIGIN_PATTERN = /\bCHE[- ]?\d{3}|\bCH-\d{4}|\+41[ (]|\w\.ch\b/i;
const EURO_VAT_NUMBER_PATTERN = /(DE|ATU|FR|IT|NL|BE) ?\d[\d ]{7}/;

const SIGNAL_WEIGHTS = {
  // Outweighs two mentions: a Swiss shop may name only the euro, for a conversion and its rate.
  isInferred: 2.25,
  isHome: 0.5,
};

export function findLineCurrency(text: string): string | null {
  const symbolCurrency = SYMBOL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return CODE_PATTERN.exec(text)?.[0] ?? symbolCurrency ?? null;
}

function inferCurrency(text: string): string | null {
  if (CANADIAN_TAX_PATTERN.test(text)) return 'CAD';
  if (DOLLAR_PATTERN.test(text)) return 'USD';
  if (SWISS_ORIGIN_PATTERN.test(text)) return HOME_CURRENCY;
  return EURO_VAT_NUMBER_PATTERN.test(text) ? 'EUR' : null;
}

/** Returns the currency that most of `texts` name. One that is only inferred is doubtful. */
export function findMainCurrency(texts: string[]): Finding<string> | null {
  const statedCurrencies = texts.flatMap(text => findLineCurrency(text) ?? []);
  const inferredCurrency = inferCurrency(texts.join('\n'));
  const currencies = new Set([
    ...statedCurrencies,
    ...(inferredCurrency ? [inferredCurrency] : []),
  ]);
  const bestCandidate = selectBest(
    [...currencies].map(value => ({
      value,
      score:
        statedCurrencies.filter(currency => currency === value).length +
        scoreSignals(SIGNAL_WEIGHTS, {
          isInferred: value === inferredCurrency,
          isHome: value === HOME_CURRENCY,
        }),
    })),
  );
  return (
    bestCandidate && {
      value: bestCandidate.value,
      isDoubtful: !statedCurrencies.includes(bestCandidate.value),
    }
  );
}
