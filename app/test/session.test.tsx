import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../dev/inMemoryApi/accountHandlers';
import {
  fillFields,
  openTab,
  renderApp,
  setNetworkConnected,
  startInvoice,
  tapButton,
} from './support/screenActions';
import { createTestEnvironment } from './support/testEnvironment';

async function createEnvironmentWithRevenue() {
  const environment = await createTestEnvironment();
  const { call, customer, item } = environment.company;
  const draft = { contactId: customer.id, issueDate: '2026-10-01', lines: [{ itemId: item.id }] };
  await call('sendInvoice', { id: (await call('createInvoice', draft)).id });
  return environment;
}

test('signing in with the code opens Home with its figures', async () => {
  const environment = await createEnvironmentWithRevenue();
  await environment.api.setTokens(null);
  await renderApp(environment);
  await fillFields({ 'E-mail address': 'anna@muster.example' });
  await tapButton('Send code');
  await fillFields({ 'Six-digit code': SIGN_IN_CODE });

  expect(screen.getAllByText(/145\.95/)).not.toHaveLength(0);
});

test('after a restart with the server down, the invoice list shows under the offline banner', async () => {
  const environment = await createEnvironmentWithRevenue();
  await renderApp(environment);
  await openTab('Invoices');
  screen.unmount();

  environment.api.isReachable = false;
  await renderApp(environment);
  await openTab('Invoices');
  expect(screen.getByText('Offline: showing saved data')).toBeOnTheScreen();
  expect(screen.getByText(/RE-00001/)).toBeOnTheScreen();
});

test('signing out warns about an unsynced draft', async () => {
  const environment = await createTestEnvironment();
  await renderApp(environment);
  await setNetworkConnected(environment, false);
  await startInvoice();
  await tapButton('Save draft');
  await openTab('More');
  await tapButton('Sign out');

  expect(screen.getByText(/^1 draft has not been synced yet/)).toBeOnTheScreen();
});
