const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const SWISS_GROUPED_NUMBER = /^(\d{1,3}(?:['’‘`´\s]\d{3})+)(?:[.,](\d*))?$/;
const COMMA_GROUPED_NUMBER = /^(\d{1,3}(?:,\d{3})+)\.(\d*)$/;
const DOT_GROUPED_NUMBER = /^(\d{1,3}(?:\.\d{3})+),(\d*)$/;

const NUMBER_PATTERNS = [
  PLAIN_NUMBER,
  SWISS_GROUPED_NUMBER,
  COMMA_GROUPED_NUMBER,
  DOT_GROUPED_NUMBER,
];

/**
 * Converts typed input such as `1'250.50`, `1250,50` or `CHF 80.–` to a plain decimal string,
 * keeping the decimals as typed. Returns null if `input` is not a number.
 */
export function parseDecimalInput(input: string): string | null {
  const signed = input
    .trim()
    .replace(/^(CHF|S?Fr\.?)\s*/i, '')
    .replace(/([.,])[-–—]{1,2}$/, '$1');
  const sign = /^[-−–]/.test(signed) ? '-' : '';
  const unsigned = signed.replace(/^[-−–+]\s*/, '');

  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(unsigned)).find(Boolean);
  const integerDigits = match?.[1]?.replace(/\D/g, '') ?? '';
  const fractionDigits = match?.[2] ?? '';
  if (!integerDigits && !fractionDigits) return null;
  return sign + (integerDigits || '0') + (fractionDigits ? `.${fractionDigits}` : '');
}
