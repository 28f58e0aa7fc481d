import type { ApiClient } from '../../dev/apiClient';
import { createCamtFile, type CamtEntry, type CamtOptions } from '../../dev/camtFile';

export const STATEMENT_DATE = '2027-01-05';

export function importEntries(
  client: ApiClient,
  entries: CamtEntry[],
  options: Partial<CamtOptions> = {},
) {
  const file = createCamtFile(entries, { date: STATEMENT_DATE, ...options });
  return client.upload('importBankStatement', file);
}

/** Oldest first. */
export async function listLines(client: ApiClient) {
  return (await client.call('listBankLines', {})).items.toReversed();
}

export async function importLine(client: ApiClient, entry: CamtEntry) {
  await importEntries(client, [entry]);
  return (await listLines(client)).at(-1);
}
