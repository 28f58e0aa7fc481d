import { describe, expect, test } from 'vitest';
import { assertFolderFits } from './folderTree';
import { getRetentionEnd, isRetained } from './retention';
import { matchSupplier } from './supplierMatch';

describe('retention', () => {
  test.each([
    ['2027-01-07', 1, '2037-12-31'],
    ['2027-06-30', 7, '2037-06-30'],
    ['2027-07-01', 7, '2038-06-30'],
    ['2025-03-01', 3, '2036-02-29'],
  ])('a record of %s with fiscal start month %i is kept until %s', (date, startMonth, expected) => {
    expect(getRetentionEnd([date], startMonth)).toBe(expected);
  });

  test('the latest of several entries determines the end', () => {
    expect(getRetentionEnd(['2027-01-07', '2025-05-01'], 1)).toBe('2037-12-31');
  });

  test('the last day of the period is included', () => {
    expect(isRetained('2037-12-31', '2037-12-31')).toBe(true);
    expect(isRetained('2037-12-31', '2038-01-01')).toBe(false);
  });
});

describe('supplier match', () => {
  const contacts = [
    { id: 'byUid', name: 'Alpha AG', uid: 'CHE-123.456.788', iban: null },
    { id: 'byIban', name: 'Beta AG', uid: null, iban: 'CH9300762011623852957' },
    { id: 'byName', name: 'Papeterie Müller AG', uid: null, iban: null },
  ];
  const supplier = {
    supplier: 'PAPETERIE MUELLER',
    supplierUid: 'CHE-123.456.788',
    iban: 'CH9300762011623852957',
  };
  const nameOnly = { ...supplier, supplierUid: null, iban: null };

  test('the UID outranks the IBAN and the name', () => {
    expect(matchSupplier(supplier, contacts)).toBe('byUid');
  });

  test('the IBAN outranks the name', () => {
    expect(matchSupplier({ ...supplier, supplierUid: null }, contacts)).toBe('byIban');
  });

  test('a name matches regardless of case, umlaut spelling and legal form', () => {
    expect(matchSupplier(nameOnly, contacts)).toBe('byName');
  });

  test('two contacts of the same name give no match', () => {
    expect(matchSupplier(nameOnly, [...contacts, { ...contacts[2], id: 'other' }])).toBeNull();
  });

  test('unknown values do not match empty contact fields', () => {
    expect(matchSupplier({ ...nameOnly, supplier: null }, contacts.slice(2))).toBeNull();
  });
});

test('folders nest at most ten levels deep', () => {
  const folders = Array.from({ length: 10 }, (_, index) => ({
    id: `level${index + 1}`,
    name: 'Belege',
    parentId: index > 0 ? `level${index}` : null,
  }));
  const folder = { id: 'new', name: '2027' };
  expect(() => assertFolderFits(folders, { ...folder, parentId: 'level9' })).not.toThrow();
  expect(() => assertFolderFits(folders, { ...folder, parentId: 'level10' })).toThrow('10 levels');
});
