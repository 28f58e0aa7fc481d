import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createOwner, generateEmail } from '../../../dev/accounts';
import { createApiClient } from '../../../dev/apiClient';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { waitForJobs } from '../../../dev/waitForJobs';
import { startTestServer } from '../../test/testServer';
import { createLogger } from '../logger';

const logLines = [];
const server = await startTestServer({
  runsJobs: true,
  logger: createLogger('trace', { write: line => logLines.push(line) }),
});

/** A request is logged after its response, so this waits until `expectedText` has been written. */
async function readLog(expectedText) {
  await expect.poll(() => logLines.join(''), { timeout: 60_000 }).toContain(expectedText);
  return logLines.join('');
}

it('logs no sign-in code, token or address', async () => {
  const email = generateEmail();
  const anonymous = createApiClient(server.url);
  await anonymous.call('requestCode', { email });
  const [code] = server.getMailsTo(email)[0].text.match(/\d{6}/);
  const session = await anonymous.call('verifyCode', { email, code });
  const refreshed = await anonymous.call('refreshSession', session);
  await createApiClient(server.url, refreshed).call('signOut');

  const log = await readLog('/auth/sign-out');
  const secrets = [
    email,
    session.token,
    session.refreshToken,
    refreshed.token,
    refreshed.refreshToken,
  ];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('logs no document text, file name or search term', async () => {
  const owner = await createOwner(server);
  const bytes = await renderReceiptPdf(['Lohnabrechnung Dezember', ['Gratifikation', '7250.00']]);
  await owner.call(
    'createDocument',
    await owner.upload('uploadFile', { fileName: 'Kaderlohn.pdf', bytes }),
  );
  await waitForJobs(server);
  expect((await owner.call('listDocuments', { q: 'Gratifikation' })).items).toHaveLength(1);

  expect(await readLog('"GET","path":"/documents"')).not.toMatch(
    /Lohnabrechnung|Gratifikation|Kaderlohn/i,
  );
});

it('logs no row values when a query fails', async () => {
  const owner = await createOwner(server);
  await sql`alter table notes add constraint reject_all check (false)`.execute(server.db);
  const note = { targetType: 'company', targetId: owner.companyId, text: 'Kündigung' };
  await expect(owner.call('createNote', note)).rejects.toMatchObject({ status: 500 });

  expect(await readLog('reject_all')).not.toContain(note.text);
});
