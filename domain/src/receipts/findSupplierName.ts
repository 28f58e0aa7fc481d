import { scoreSignals, selectBest } from './candidates';
import { extractLegalName, mentionsCompany } from './companyNames';
import { createLabelPattern, toLabel } from './lineKinds';
import type { ReceiptLine } from './receiptLines';
import type { Finding } from './suggestion';

const NON_NAME_LABEL = createLabelPattern(
  String.raw`rechnung|quittung|beleg|kassenbon|bestätigung|datum|\bseite|willkommen|\bdank|kopie|zahlteil|empfangsschein|\btisch|\bkunde`,
  String.raw`factur|ticket|\breçu|récépissé|\bvente\b|bienvenue|\bmerci|fattura|ricevuta|scontrino|grazie|benvenut`,
  String.raw`invoice|receipt|\bdate\b|\bpage\b|welcome|thank|\bcopy\b|customer|\border\b|\btotal\b|\btel\b|telefon|www|http|\biban\b`,
);
const STREET_LABEL = createLabelPattern(
  String.raw`(strasse|str|gasse|weg|platz|allee|street|road)\b|\b(rue|route|avenue|chemin|via|piazza|postfach)\b`,
);
const BANK_LABEL = createLabelPattern('bank|banque|banca');
const POSTCODE_PATTERN = /(^|[ ,-])\d{4,5} ?\p{Lu}\p{L}{2}/u;
const DOMAIN_PATTERN = /(?:www\.|@|\/\/)(?!www)([a-z]{3}[a-z-]*)\.[a-z]{2}/i;
const OCR_NOISE_PATTERN = /\p{Ll}\d\p{Ll}|\.\.|[%#=~]/u;
/** Separates the parts of a one-line letterhead. */
const SEGMENT_SEPARATOR = / [-–|/·•●] |, |: /;

const SIGNAL_WEIGHTS = {
  hasLegalForm: 4,
  matchesDomain: 3,
  precedesAddress: 2,
  isRepeated: 1,
  isBank: -3,
};
/** The first line gets this score, and each following line gets less. */
const FIRST_LINE_SCORE = 4;
const SCORE_DECAY_PER_LINE = 0.75;
const MIN_SCORE = 2;
const MIN_CONFIDENT_SCORE = 6.5;
const MIN_NAME_LETTERS = 3;
const MAX_NAME_LENGTH = 60;
const MAX_NAME_WORDS = 7;

function extractName(line: ReceiptLine): string {
  const segments = line.text.split(SEGMENT_SEPARATOR);
  const name = segments.map(extractLegalName).find(Boolean) ?? segments[0] ?? '';
  return name.replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
}

function isAddress(text: string): boolean {
  return POSTCODE_PATTERN.test(text) || (STREET_LABEL.test(toLabel(text)) && /\d/.test(text));
}

function toLetters(text: string): string {
  return toLabel(text).replaceAll(' ', '');
}

function isPlausibleName(name: string): boolean {
  return (
    name.length <= MAX_NAME_LENGTH &&
    name.split(' ').length <= MAX_NAME_WORDS &&
    toLetters(name).length >= Math.max(MIN_NAME_LETTERS, name.length / 2) &&
    !NON_NAME_LABEL.test(toLabel(name)) &&
    !OCR_NOISE_PATTERN.test(name) &&
    !isAddress(name)
  );
}

/** Prefers a name near the top that has a legal form, an address or a matching web domain. */
export function findSupplierName(lines: ReceiptLine[], ownName: string): Finding<string> | null {
  const domains = lines.flatMap(line => DOMAIN_PATTERN.exec(line.text)?.[1] ?? []).map(toLetters);

  const candidates = lines.flatMap((line, index) => {
    const name = extractName(line);
    if (line.amounts.length > 0 || !isPlausibleName(name) || mentionsCompany(name, ownName))
      return [];

    const label = toLabel(name);
    const letters = toLetters(name);
    const signalScore = scoreSignals(SIGNAL_WEIGHTS, {
      hasLegalForm: extractLegalName(name) !== null,
      matchesDomain: domains.some(domain => letters.includes(domain)),
      precedesAddress: lines.slice(index, index + 3).some(({ text }) => isAddress(text)),
      isRepeated: lines.some(other => other !== line && other.label.includes(label)),
      isBank: BANK_LABEL.test(line.label),
    });
    return [{ value: name, score: FIRST_LINE_SCORE * SCORE_DECAY_PER_LINE ** index + signalScore }];
  });
  const bestCandidate = selectBest(candidates);
  if (!bestCandidate || bestCandidate.score < MIN_SCORE) return null;
  return { value: bestCandidate.value, isDoubtful: bestCandidate.score < MIN_CONFIDENT_SCORE };
}
