import type { Page } from '@playwright/test';
import { addDays, toZurichDate } from '@treuva/domain/dates';
import { createSentInvoice } from '../../dev/sampleRecords';
import { openTab, tapButton } from './actions';

/** Creates an invoice that is 15 days late on the default payment terms. */
export function createOverdueInvoice(client, overrides = {}) {
  const issueDate = addDays(toZurichDate(new Date()), -45);
  return createSentInvoice(client, { issueDate, ...overrides });
}

/** `text` is any text on the invoice's card, such as its number. */
export async function openInvoice(page: Page, text: string) {
  await openTab(page, 'Invoices');
  await tapButton(page, new RegExp(text));
}
