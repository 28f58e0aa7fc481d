import { assertRowCount } from '@treuva/domain/contactImport/table';
import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import { decode as decodeQuotedPrintable } from 'libqp';

export interface VcardProperty {
  /** In lower case, without a group prefix such as `item1.`. */
  name: string;
  /** The parameters as written, such as `;TYPE=WORK;PREF`. */
  parameters: string;
  /** The parts of a structured value, or the one value. */
  components: string[];
}

const IMPORTED_PROPERTY_PATTERN =
  /^(?:[\w-]+\.)?(FN|N|ORG|EMAIL|TEL|ADR|LANG|KIND|X-ABShowAs)(;(?:[^":]|"[^"]*"){0,500})?:(.*)$/is;
const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;

/** Joins folded lines, and quoted-printable lines that end in a soft break. */
function unfoldLines(text: string): string[] {
  const lines: string[] = [];
  let isQuotedPrintable = false;
  let followsSoftBreak = false;
  for (const line of text.split('\n')) {
    const continuesValue: boolean = followsSoftBreak && !/^END:VCARD/i.test(line);
    const isFolded = !continuesValue && /^[ \t]/.test(line);
    if (!continuesValue && !isFolded) isQuotedPrintable = QUOTED_PRINTABLE_PATTERN.test(line);
    followsSoftBreak = isQuotedPrintable && line.trimEnd().endsWith('=');
    const content = line.slice(
      isFolded ? 1 : 0,
      followsSoftBreak ? line.lastIndexOf('=') : undefined,
    );
    lines.push(continuesValue || isFolded ? (lines.pop() ?? '') + content : content);
  }
  return lines;
}

/** Rewrites a vCard 2.1 value with the escapes of 3.0, which ical.js reads. */
function decodeValue(value: string, parameters: string): string {
  if (!QUOTED_PRINTABLE_PATTERN.test(parameters)) return value;
  const declaredCharset = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1] ?? '';
  // Outlook writes Windows-1252 without declaring it.
  const charset = iconv.encodingExists(declaredCharset) ? declaredCharset : 'windows-1252';
  return value
    .split(';')
    .map(component => iconv.decode(decodeQuotedPrintable(component), charset))
    .map(component => component.replace(/;/g, '\\;').replace(/\r\n?|\n/g, '\\n'))
    .join(';');
}

function parseProperty(line: string): VcardProperty | null {
  const [, name, parameters = '', value = ''] = IMPORTED_PROPERTY_PATTERN.exec(line) ?? [];
  if (!name) return null;
  // ORG is a plain list of components. Parsed as N or ADR, an unescaped comma would split a value.
  const property = ICAL.Property.fromString(
    `ORG:${decodeValue(value, parameters)}`,
    ICAL.design.vcard3,
  );
  return {
    name: name.toLowerCase(),
    parameters,
    components: property.getValues().flat().map(String),
  };
}

/** Splits `text`, which must have LF line ends, into cards. Only imported properties are parsed. */
export function parseCards(text: string) {
  const cards: { properties: VcardProperty[]; isComplete: boolean }[] = [];
  for (const line of unfoldLines(text)) {
    const keyword = line.trim().toUpperCase();
    if (keyword === 'BEGIN:VCARD') cards.push({ properties: [], isComplete: false });
    assertRowCount(cards.length);
    const card = cards.at(-1);
    if (!card || card.isComplete) continue;
    card.isComplete = keyword === 'END:VCARD';
    const property = parseProperty(line);
    if (property?.components.some(Boolean)) card.properties.push(property);
  }
  return cards;
}
