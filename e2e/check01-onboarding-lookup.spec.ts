import { generateEmail } from '../dev/accounts';
import {
  expectText,
  fillFields,
  getButton,
  getField,
  signInWithCode,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a register hit fills in the company and opens an empty dashboard', async ({
  page,
  server,
}) => {
  await signInWithCode(page, server, generateEmail());

  await fillFields(page, { 'Company name or UID': 'CHE-123.456.789' });
  await tapButton(page, 'Search the register');
  await tapButton(page, /Muster AG/);

  await expect(getField(page, 'Legal name')).toHaveValue('Muster AG');
  await expect(getButton(page, 'Legal form: AG')).toBeVisible();
  await expect(getField(page, 'Street')).toHaveValue('Bahnhofstrasse');
  await expect(getField(page, 'Town')).toHaveValue('Zürich');
  await expectText(page, 'The check digit does not match');

  await tapButton(page, 'Continue');
  await tapButton(page, 'Create company');
  await expectText(page, 'Create first invoice');
  await expectText(page, 'Upload document');
});
