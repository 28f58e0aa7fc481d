import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: Name) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Matches only the top screen or sheet. Those below it stay in the DOM with aria-hidden. */
export function getText(page: Page, text: Name) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function expectText(page: Page, text: Name) {
  return expect(getText(page, text).first()).toBeVisible();
}

export function expectToast(page: Page, text: Name) {
  return expect(page.getByRole('alert')).toContainText(text);
}

export function tapButton(page: Page, name: Name) {
  return getButton(page, name).click();
}

/** Taps a segment, or an option in a sheet. */
export function tapOption(page: Page, name: Name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function tapFilter(page: Page, name: Name) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openFromMore(page: Page, rowName: Name) {
  await openTab(page, 'More');
  await tapButton(page, rowName);
}

export async function runMenuAction(page: Page, name: Name) {
  await tapButton(page, 'More actions');
  await tapButton(page, name);
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

function openPicker(page: Page, label: string) {
  return page.getByRole('button', { name: `${label}: ` }).click();
}

export async function selectOption(page: Page, label: string, option: Name) {
  await openPicker(page, label);
  await tapOption(page, option);
}

export async function selectDate(page: Page, label: string, date: string) {
  await openPicker(page, label);
  await page.locator('input[type=date]').fill(date);
  await tapButton(page, 'Done');
}

/** `files` are paths or `{ name, mimeType, buffer }` objects. */
export async function chooseFiles(page: Page, buttonName: Name, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export async function signInWithCode(page: Page, server, email: string) {
  await page.goto(server.appUrl);
  await fillFields(page, { 'E-mail address': email });
  await tapButton(page, 'Send code');
  await expectText(page, 'Enter the code');
  const mails = await server.getMailsTo(email);
  const [code] = mails.findLast(mail => mail.subject.includes('sign-in code')).text.match(/\d{6}/);
  await fillFields(page, { 'Six-digit code': code });
}
