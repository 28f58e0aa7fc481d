import { expect, it } from 'vitest';
import { isQrIban, isSwissIban } from './iban';
import {
  createCreditorReference,
  formatReference,
  isCreditorReference,
  isQrReference,
} from './reference';
import { hasValidUidCheckDigit, parseUid } from './uid';

it.each(['CHE-116.068.369', 'che116068369', 'CHE-116.068.369 MWST'])('parses the UID %s', text => {
  expect(parseUid(text)).toBe('CHE-116.068.369');
});

it.each([
  ['CHE-123.456.788', true],
  ['CHE-100.000.006', true],
  ['CHE-123.456.789', false],
])('checks the check digit of %s', (uid, expected) => {
  expect(hasValidUidCheckDigit(uid)).toBe(expected);
});

it.each([
  ['CH9300762011623852957', true],
  ['CH9300762011623852958', false],
  ['DE89370400440532013000', false],
])('validates the IBAN %s', (iban, expected) => {
  expect(isSwissIban(iban)).toBe(expected);
});

it('tells a QR-IBAN from an ordinary one', () => {
  expect(['CH4431999123000889012', 'CH9300762011623852957'].map(isQrIban)).toEqual([true, false]);
});

it.each([
  ['210000000003139471430009017', true],
  ['210000000003139471430009018', false],
  ['000000000000000000000000000', false],
])('validates the QR reference %s', (reference, expected) => {
  expect(isQrReference(reference)).toBe(expected);
});

it('calculates the check digits of a creditor reference', () => {
  expect(createCreditorReference('42')).toBe('RF3442');
});

it('rejects a creditor reference with wrong check digits', () => {
  expect(isCreditorReference('RF19539007547034')).toBe(false);
});

it.each([
  ['RF18539007547034', 'RF18 5390 0754 7034'],
  ['210000000003139471430009017', '21 00000 00003 13947 14300 09017'],
])('groups %s for printing', (reference, expected) => {
  expect(formatReference(reference)).toBe(expected);
});
