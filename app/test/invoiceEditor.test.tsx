import { describe, expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { TIMEOUT_MS } from '../../dev/inMemoryApi/faults';
import { ToastHost } from '../src/components/common/ToastHost';
import { QuantityStepper } from '../src/components/invoiceEditor/lines/QuantityStepper';
import {
  advanceTime,
  fillFields,
  getButton,
  openTab,
  renderApp,
  selectDate,
  setNetworkConnected,
  startInvoice,
  tapButton,
} from './support/screenActions';
import { createTestEnvironment } from './support/testEnvironment';

const SENT_MESSAGE = 'Invoice RE-00001 is posted and on its way.';

async function openEditor(companyOverrides = {}) {
  const environment = await createTestEnvironment(companyOverrides);
  await renderApp(environment);
  await startInvoice();
  return environment;
}

async function openStoredDraft(lineCount) {
  const environment = await createTestEnvironment();
  const { call, customer, item } = environment.company;
  const lines = Array(lineCount).fill({ itemId: item.id });
  const draft = await call('createInvoice', { contactId: customer.id, lines });
  await renderApp(environment);
  await openTab('Invoices');
  await tapButton(/Keller Bau GmbH/);
  await tapButton('Edit');
  return { ...environment, draft };
}

async function sendByEmail() {
  await tapButton('Send');
  await tapButton('Send by e-mail');
}

async function addFreeTextLine(description, unitPrice) {
  await tapButton('Free text');
  await fillFields({ Description: description, 'Unit price': unitPrice });
  await tapButton('Add line');
}

describe('server faults', () => {
  test('a slow response shows progress until the invoice is sent', async () => {
    const { api } = await openEditor();
    api.injectFault('sendInvoice', { type: 'slow', delayMs: 8000 });
    await sendByEmail();
    expect(getButton('Send')).toBeBusy();

    await advanceTime(7000);
    expect(screen.getByText(SENT_MESSAGE)).toBeOnTheScreen();
  });

  test('a timeout on Save keeps the draft on the phone until it can sync', async () => {
    const { api, company } = await openEditor();
    api.injectFault('createInvoice', { type: 'timeout' });
    await tapButton('Save draft');
    api.isReachable = false;
    await advanceTime(TIMEOUT_MS);
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

    api.isReachable = true;
    await advanceTime(6000);
    expect(screen.queryByText('Waiting to sync')).toBeNull();
    expect(company.listInvoices()).toMatchObject([{ total: '145.95' }]);
  });

  test('a 4xx on Save shows a toast and keeps the input', async () => {
    const { api } = await openEditor();
    await fillFields({ 'Message to the customer': 'Thank you' });
    api.injectFault('createInvoice', { type: 'rejection', code: 'forbidden' });
    await tapButton('Save draft');

    const toast = within(screen.UNSAFE_getByType(ToastHost));
    expect(toast.getByText('Your role does not allow this.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Thank you')).toBeOnTheScreen();
    expect(screen.getByText('1 h × 150.00')).toBeOnTheScreen();
  });

  test('sending again after a lost response issues one invoice', async () => {
    const { api, company } = await openEditor();
    api.injectFault('sendInvoice', { type: 'lost_response' });
    await sendByEmail();
    await advanceTime(6000);
    await sendByEmail();

    expect(screen.getByText(SENT_MESSAGE)).toBeOnTheScreen();
    expect(company.listInvoices()).toMatchObject([{ number: 'RE-00001' }]);
  });

  test('Send is disabled offline and says why', async () => {
    await setNetworkConnected(await openEditor(), false);

    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByText('Sending and preview need a connection.')).toBeOnTheScreen();
  });

  test('a conflict stops Send and keeps the edits as a copy', async () => {
    const { company, draft } = await openStoredDraft(1);
    await fillFields({ 'Message to the customer': 'mine' });
    await company.call('updateInvoice', { id: draft.id, message: 'theirs' });
    await tapButton('Send');

    expect(screen.queryByText('Send this invoice?')).toBeNull();
    expect(company.listInvoices()).toMatchObject([
      { message: 'theirs' },
      { message: 'mine', isConflictCopy: true },
    ]);
  });
});

describe('editing', () => {
  test('prices accept a decimal comma and Swiss grouping', async () => {
    await openEditor();
    await addFreeTextLine('Travel', '86,40');
    await addFreeTextLine('Licence', '1’234.50');

    expect(screen.getByText('1 × 86.40')).toBeOnTheScreen();
    expect(screen.getByText('1 × 1’234.50')).toBeOnTheScreen();
  });

  test('an invalid price shows its error and keeps the sheet open', async () => {
    await openEditor();
    await addFreeTextLine('Travel', '12.3.4');

    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Travel')).toBeOnTheScreen();
  });

  test('lines are saved as they were reordered and removed', async () => {
    const { company } = await openEditor();
    await addFreeTextLine('Travel', '10');
    await addFreeTextLine('Licence', '20');
    await tapButton('Reorder');
    await tapButton('Move Consulting down');
    await tapButton('Remove Licence');
    await tapButton('Save draft');

    expect(company.listInvoices()[0].lines).toMatchObject([
      { description: 'Travel' },
      { name: 'Consulting' },
    ]);
  });

  test('the issue date and the service period are saved', async () => {
    const { company } = await openEditor();
    await selectDate('Invoice date', '2027-01-05');
    await selectDate('Service date', '2026-12-01');
    await selectDate('Service until', '2026-12-31');
    await tapButton('Save draft');

    expect(company.listInvoices()).toMatchObject([
      { issueDate: '2027-01-05', serviceDateFrom: '2026-12-01', serviceDateTo: '2026-12-31' },
    ]);
  });

  test('an unregistered company sees no VAT', async () => {
    await openEditor({ vatRegistered: false });

    expect(screen.queryAllByText(/VAT/)).toHaveLength(0);
    expect(screen.getByText('CHF 135.00')).toBeOnTheScreen();
  });

  test('cancelling a new invoice leaves no draft', async () => {
    const { company, device } = await openEditor();
    await tapButton('Cancel');
    await tapButton('Discard');

    expect(screen.queryByText('Save draft')).toBeNull();
    expect([...company.listInvoices(), ...device.listStoredKeys('drafts/')]).toEqual([]);
  });

  test('a keystroke in a 100-line invoice renders no line', async () => {
    await openStoredDraft(100);
    // A row that renders passes a new props object to its stepper.
    const listStepperProps = () =>
      screen.UNSAFE_getAllByType(QuantityStepper).map(stepper => stepper.props);
    const previousProps = listStepperProps();
    await fillFields({ 'Message to the customer': 'T' });

    expect(listStepperProps().filter(props => previousProps.includes(props))).toHaveLength(100);
  });
});

describe('sending', () => {
  test('a Member marks the draft as ready instead of sending it', async () => {
    const environment = await createTestEnvironment();
    environment.company.records.membership.role = 'member';
    await renderApp(environment);
    await startInvoice();
    expect(screen.queryByText('Send')).toBeNull();

    await tapButton('Ready to send');
    expect(environment.company.listInvoices()).toMatchObject([{ readyToSend: true }]);
  });

  test('Send asks for a missing VAT number and company address, then carries on', async () => {
    await openEditor({ vatNumber: null, address: {} });
    await sendByEmail();
    await fillFields({ 'VAT number': 'CHE-123.456.788' });
    await tapButton('Save and continue');
    await fillFields({ Postcode: '8001', Town: 'Zürich' });
    await tapButton('Save and continue');

    expect(screen.getByText(SENT_MESSAGE)).toBeOnTheScreen();
  });

  test('an incomplete customer address warns and can be completed in place', async () => {
    const { company } = await openEditor();
    await company.call('updateContact', { id: company.customer.id, address: { zip: null } });
    await tapButton('Send');
    expect(screen.getByText(/address is incomplete/)).toBeOnTheScreen();

    await tapButton('Complete customer details');
    await fillFields({ Postcode: '3011' });
    await tapButton('Save and continue');
    expect(screen.getByText('Send this invoice?')).toBeOnTheScreen();
    expect(screen.queryByText(/address is incomplete/)).toBeNull();
  });
});
