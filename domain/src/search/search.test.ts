import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listMisspellings, matchesPattern, parseQuery } from './query';
import { listIndexWords } from './searchableText';
import { createSnippet } from './snippet';
import { splitWords, tokenizeText } from './tokenize';

const PROPERTY_OPTIONS = { seed: 47, numRuns: 300 };

const receiptText = fc.string({
  unit: fc.constantFrom(..."aeouAEÄöüéßﬁnrtp0159  \n.,'’%_\\-😀", 'u\u0308'),
  maxLength: 300,
  size: 'max',
});
const anyText = fc.oneof(receiptText, fc.string({ unit: 'grapheme' }));
const germanWord = fc.string({
  unit: fc.constantFrom(...'aeouäöüßnrtDE'),
  minLength: 1,
  maxLength: 12,
});

function getHighlightedTexts(text, query) {
  const snippet = createSnippet([text], parseQuery(query));
  return snippet.highlights.map(({ start, end }) => snippet.text.slice(start, end));
}

function isFound(text, query) {
  const tokens = tokenizeText(text);
  return parseQuery(query).every(({ patterns }) =>
    tokens.some(({ word }) => patterns.some(pattern => matchesPattern(word, pattern))),
  );
}

describe('tokenizer', () => {
  test.each(["1'234.50", '1’234.50', '1 234.50', '1.234,50', '1,234.50', '1234,50'])(
    'the amount %s is written as 1234.50',
    amount => {
      expect(splitWords(amount)).toEqual(['1234.50']);
    },
  );

  test('letters are split from digits', () => {
    expect(splitWords('CHF291.85')).toEqual(['chf', '291.85']);
  });

  test('a date and a UID keep their dots', () => {
    expect(splitWords('07.01.2027 CHE-123.456.788')).toEqual(['07.01.2027', 'che', '123.456.788']);
  });

  test('the name, the tags and both readings are indexed', () => {
    const document = {
      fileName: 'Scan',
      tags: ['Spesen'],
      ocrText: 'Tonor',
      alternativeText: 'Toner',
    };
    expect(listIndexWords(document)).toEqual(['tonor', 'scan', 'spesen', 'toner']);
  });

  test('a word holds only letters, digits and dots', () => {
    fc.assert(
      fc.property(anyText, text =>
        tokenizeText(text).every(({ word }) => /^[\p{L}\d.]+$/u.test(word)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('composed and decomposed letters give the same words', () => {
    fc.assert(
      fc.property(germanWord, word => {
        expect(splitWords(word.normalize('NFD'))).toEqual(splitWords(word));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('matching', () => {
  test('every text is found by itself', () => {
    fc.assert(
      fc.property(anyText, text => isFound(text, text)),
      PROPERTY_OPTIONS,
    );
  });

  test('a word of three letters or more is found inside any compound', () => {
    const part = germanWord.filter(word => splitWords(word)[0].length >= 3);
    fc.assert(
      fc.property(germanWord, part, germanWord, (head, word, tail) =>
        isFound(head + word + tail, word),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('an amount is not found by its last digits', () => {
    expect(isFound('291.85', '91.85')).toBe(false);
  });

  test.each(['nuller', 'mller', 'mulller', 'mluler', 'mul1er', 'rnuller'])(
    '%s is one error away from Müller',
    word => {
      expect(listMisspellings(parseQuery('Müller')[0])).toContain(word);
    },
  );

  test.each(['Bern', '291.85'])('%s tolerates no error', query => {
    expect(listMisspellings(parseQuery(query)[0])).toEqual([]);
  });
});

describe('snippet', () => {
  test.each([
    ['Druckerpapier A4', 'papier', 'papier'],
    ['8001 Zürich', 'Zuerich', 'Zürich'],
    ['8001 Zuerich', 'zür', 'Zuer'],
    ['Mu\u0308ller AG', 'Müller', 'Mu\u0308ller'],
    ['Hauptstraße', 'strasse', 'straße'],
    ["Total 1'234.50", '1234.50', "1'234.50"],
    ['Menge 2 150.00', '150.00', '150.00'],
    ['Datum 07.01.2027', '2027', '2027'],
  ])('in "%s", the query %s highlights "%s"', (text, query, expected) => {
    expect(getHighlightedTexts(text, query)).toEqual([expected]);
  });

  test('a long text is cut between words around the match', () => {
    const text = `${'davor '.repeat(50)}Toner ${'danach '.repeat(50)}`;
    expect(createSnippet([text], parseQuery('toner')).text).toMatch(/^…(davor )+Toner( danach)+…$/);
  });

  test('the text that matches the most terms is chosen', () => {
    expect(createSnippet(['Toner', 'Toner schwarz'], parseQuery('toner schwarz')).text).toBe(
      'Toner schwarz',
    );
  });

  test('a match has ordered, non-empty highlights inside the snippet', () => {
    fc.assert(
      fc.property(receiptText, germanWord, receiptText, (before, word, after) => {
        const { text, highlights } = createSnippet(
          [`${before} ${word} ${after}`],
          parseQuery(word),
        );
        const offsets = highlights.flatMap(({ start, end }) => [start, end]);
        expect(offsets).toEqual([...new Set(offsets)].sort((first, second) => first - second));
        expect(offsets[0]).toBeGreaterThanOrEqual(0);
        expect(offsets.at(-1)).toBeLessThanOrEqual(text.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
