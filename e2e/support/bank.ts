import type { Page } from '@playwright/test';
import { toZurichDate } from '@treuva/domain/dates';
import { createCamtFile, type CamtEntry } from '../../dev/camtFile';
import { chooseFiles, openFromMore } from './actions';

export function createStatement(entries: CamtEntry[], options = {}) {
  return createCamtFile(entries, { date: toZurichDate(new Date()), ...options });
}

export async function openBank(page: Page) {
  await openFromMore(page, /^Bank/);
}

export function chooseStatement(page: Page, entries: CamtEntry[], options = {}) {
  const { fileName, bytes } = createStatement(entries, options);
  return chooseFiles(page, 'Import statement', {
    name: fileName,
    mimeType: 'text/xml',
    buffer: bytes,
  });
}
