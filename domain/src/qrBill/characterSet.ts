const FORBIDDEN_CHARACTERS = /[^\u0020-\u007E\u00A0-\u017F\u0218-\u021B€]/gu;

const PUNCTUATION_SUBSTITUTES: [pattern: RegExp, substitute: string][] = [
  [/[‘’‚‛ʼ′‹›]/g, "'"],
  [/[“”„‟″]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/\s/g, ' '],
];

/** Keeps what is left of a character after decomposing it, such as the `e` of `ễ`. */
function decomposeCharacter(character: string): string {
  return character.normalize('NFKD').replace(FORBIDDEN_CHARACTERS, '');
}

/** Maps `text` to the QR-bill's character set. Characters without an equivalent are dropped. */
export function toQrBillText(text: string, maxLength: number): string {
  return PUNCTUATION_SUBSTITUTES.reduce(
    (result, [pattern, substitute]) => result.replace(pattern, substitute),
    text.normalize('NFC'),
  )
    .replace(FORBIDDEN_CHARACTERS, decomposeCharacter)
    .replace(/ +/g, ' ')
    .trimStart()
    .slice(0, maxLength)
    .trimEnd();
}
