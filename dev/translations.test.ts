import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ERROR_CATALOG } from '@treuva/domain/errors/catalog';
import { FIELD_ERROR_MESSAGES } from '@treuva/domain/errors/fieldErrors';
import { describe, expect, it } from 'vitest';
import { CLIENT_ERROR_CODES } from '../app/src/api/requestError';
import { resources } from '../app/src/i18n/resources';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../app/src');

function flattenTexts(node, prefix = '') {
  const entries = Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : Object.entries(flattenTexts(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

function listParameters(text) {
  return [...new Set(text.match(/(?<={{)\w+/g))].filter(name => name !== 'count').sort();
}

/** Each dotted string literal in the app, as a pattern in which `${…}` matches one key segment. */
function findKeyPatterns() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  const literals = new Set(
    source.match(/(?<=['"`])(?:\w+|(?<=\bt\(`)\$\{\w+\})\.(?:[\w.]|\$\{[^}]+\})+(?=['"`])/g),
  );
  return [...literals].map(literal => {
    const fixedParts = literal.split(/\$\{[^}]+\}/).map(part => part.replaceAll('.', '\\.'));
    return new RegExp(`^${fixedParts.join('\\w+')}(_one|_other)?$`);
  });
}

const { translation: english } = resources.en;
const englishTexts = flattenTexts(english);

describe.each(['de', 'fr', 'it'])('%s', language => {
  const texts = flattenTexts(resources[language].translation);

  it('has the same keys as English', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  it('uses the same parameters as English', () => {
    const differingKeys = Object.keys(texts).filter(
      key => listParameters(texts[key]).join() !== listParameters(englishTexts[key]).join(),
    );
    expect(differingKeys).toEqual([]);
  });
});

it('writes German with Swiss spelling', () => {
  expect(Object.values(flattenTexts(resources.de)).filter(text => text.includes('ß'))).toEqual([]);
});

it('translates exactly the error codes that exist', () => {
  expect(Object.keys(english.errors).sort()).toEqual(
    [...Object.keys(ERROR_CATALOG), ...CLIENT_ERROR_CODES].sort(),
  );
});

it('uses only error parameters that the server sends', () => {
  const faultyEntries = Object.entries(ERROR_CATALOG).filter(([code, [, message]]) =>
    listParameters(english.errors[code] ?? '').some(
      name => !listParameters(message).includes(name),
    ),
  );
  expect(faultyEntries).toEqual([]);
});

it('translates exactly the field error codes that exist', () => {
  expect(Object.keys(english.common.validation).sort()).toEqual(
    Object.keys(FIELD_ERROR_MESSAGES).sort(),
  );
});

it('has no key that the app does not use', () => {
  const patterns = findKeyPatterns();
  const unusedKeys = Object.keys(englishTexts).filter(
    key => !key.includes('errors.') && !patterns.some(pattern => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});
