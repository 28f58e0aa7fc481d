import Fuse from 'fuse.js';
import { toLabel } from './lineKinds';

const LEGAL_FORMS = [
  String.raw`AG|KlG|KG|OHG|SE|Genossenschaft`,
  String.raw`SA|S\.A\.|S[àa]rl|S[ÀA]RL|S\.à ?r\.l\.|SAS`,
  String.raw`Sagl|SAGL|S\.?r\.?l\.?|S\.?R\.?L\.?|S\.?p\.?A\.?`,
  String.raw`Ltd\.?|LTD|Limited|LLC|Inc\.?|INC\.?|B\.V\.|Bhd|BHD`,
].join('|');

/** Only GmbH is distinctive enough to be recognized without a space before it. */
const LEGAL_FORM_PATTERN = new RegExp(
  String.raw`(?:GmbH|GMBH| (?:${LEGAL_FORMS}))(?: ?& ?C[oO]\.?(?: ?KG| ?OHG)?)?(?![\p{L}\d])`,
  'u',
);

const LEADING_LEGAL_FORM_PATTERN =
  /^(genossenschaft|(soci[ée]t[ée] )?coop[ée]rativ[ae]|stiftung|fondation|fondazione) ?\p{L}/iu;

/** The fraction of a name's letters that OCR may get wrong. */
const MAX_ERROR_RATIO = 0.15;
/** A shorter name must match whole words, because it occurs inside unrelated names. */
const MIN_FUZZY_NAME_LENGTH = 8;

/** Returns the name in `text` with its legal form, or null if it has no legal form. */
export function extractLegalName(text: string): string | null {
  if (LEADING_LEGAL_FORM_PATTERN.test(text)) return text;
  const match = LEGAL_FORM_PATTERN.exec(text);
  return match && match.index > 0 ? text.slice(0, match.index + match[0].length) : null;
}

function toCoreName(name: string): string {
  return toLabel(name.replace(LEGAL_FORM_PATTERN, '')).replaceAll(' ', '');
}

/** True if `text` contains `legalName`, ignoring case, accents, legal form and OCR errors. */
export function mentionsCompany(text: string, legalName: string): boolean {
  const coreName = toCoreName(legalName);
  if (coreName.length < MIN_FUZZY_NAME_LENGTH) {
    return (
      toCoreName(text) === coreName || ` ${toLabel(text)} `.includes(` ${toLabel(legalName)} `)
    );
  }

  const options = { threshold: MAX_ERROR_RATIO, ignoreLocation: true };
  return new Fuse([toCoreName(text)], options).search(coreName).length > 0;
}
