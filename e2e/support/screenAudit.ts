import { readdirSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getText } from './actions';

const LOCALE_DIRECTORY = new URL('../../app/src/i18n/locales/en', import.meta.url);
const NAMESPACES = readdirSync(LOCALE_DIRECTORY).map(fileName => path.parse(fileName).name);
const RAW_TRANSLATION = new RegExp(`\\b(${NAMESPACES.join('|')})\\.[a-z]|\\{\\{`);

async function listSeriousViolations(page: Page) {
  // Legacy mode skips the helper page that only iframes need, which halves the run time.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Runs in the page. Content of a horizontal scroll view may extend past the viewport. */
function listOverflowingTexts(elements) {
  const scrollsHorizontally = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsHorizontally(element.parentElement));
  return elements
    .filter(element => Math.floor(element.getBoundingClientRect().right) > window.innerWidth)
    .filter(element => !scrollsHorizontally(element))
    .map(element => element.textContent);
}

/** Checks the top screen or sheet once it has loaded. `screenName` labels the failures. */
export async function auditScreen(page: Page, screenName: string) {
  await expect(page.getByRole('progressbar', { name: 'Wird geladen' })).toHaveCount(0);
  const findings = {
    violations: await listSeriousViolations(page),
    overflowingTexts: await getText(page, /./).evaluateAll(listOverflowingTexts),
    rawTranslations: await getText(page, RAW_TRANSLATION).allTextContents(),
  };
  expect
    .soft(findings, screenName)
    .toEqual({ violations: [], overflowingTexts: [], rawTranslations: [] });
}
