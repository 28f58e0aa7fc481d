import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillFields, openTab, renderApp, tapButton } from './support/screenActions';
import { createTestEnvironment } from './support/testEnvironment';

async function searchRegister(query) {
  await renderApp(await createTestEnvironment());
  await openTab('More');
  await tapButton('New company');
  await fillFields({ 'Company name or UID': query });
  await tapButton('Search the register');
}

test('manual entry starts with the name that the register did not find', async () => {
  await searchRegister('Roth Gartenbau');
  await tapButton('Enter details by hand');

  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Roth Gartenbau');
});

test('the legal form is required', async () => {
  await searchRegister('Roth Gartenbau');
  await tapButton('Enter details by hand');
  await tapButton('Continue');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});

test('an error disappears once its field is corrected', async () => {
  await searchRegister('Muster AG');
  await tapButton(/Bahnhofstrasse/);
  await fillFields({ 'Legal name': '' });
  await tapButton('Continue');
  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();

  await fillFields({ 'Legal name': 'Muster AG' });
  expect(screen.queryByText('Please fill this in.')).toBeNull();
});

test('a company without VAT registration has no VAT row', async () => {
  await renderApp(await createTestEnvironment({ vatRegistered: false }));
  await openTab('More');

  expect(screen.getByText('Bank')).toBeOnTheScreen();
  expect(screen.queryByText('VAT')).toBeNull();
});
