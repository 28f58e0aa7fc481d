import { addMember, createOwner, generateEmail } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import { expectText, getButton, getField, getText, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** The journeys share one SMTP server, so the rejection is written to the database. */
async function createFailedDelivery(server) {
  const owner = await createOwner(server);
  const { id } = await createSentInvoice(owner);
  await expect
    .poll(async () => (await owner.call('getInvoice', { id })).deliveries[0].status, {
      timeout: 60_000,
    })
    .toBe('handed_over');
  await server.db
    .updateTable('deliveries')
    .set({
      status: 'failed',
      failureReason: 'recipient_rejected',
      failureDetail: '550 No such user',
    })
    .where('invoiceId', '=', id)
    .execute();
  return owner;
}

async function openFailedInvoice(page) {
  await openTab(page, 'Invoices');
  await getText(page, /RE-00001/).click();
  await expectText(page, 'The mail server refused this address.');
}

test('a rejected mail is resent to the corrected address', async ({ page, server, openApp }) => {
  const email = generateEmail('corrected');
  await openApp(await createFailedDelivery(server));
  await openFailedInvoice(page);

  await tapButton(page, 'Correct e-mail address');
  await getField(page, /^E-mail/).fill(email);
  await tapButton(page, 'Save');
  await tapButton(page, 'Resend');
  await expectText(page, `The unchanged PDF goes to ${email}.`);
  await tapButton(page, 'Send e-mail');

  await expectText(page, 'Handed over to the mail server');
  expect(await server.getMailsTo(email)).toHaveLength(1);
});

test('sharing the PDF settles a failed delivery', async ({ page, server, openApp }) => {
  await openApp(await createFailedDelivery(server));
  await openFailedInvoice(page);

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);
  await tapButton(page, 'Mark as shared');

  expect(download.suggestedFilename()).toBe('Rechnung RE-00001.pdf');
  await expectText(page, 'Issued as a PDF to share');
});

test('a Viewer sees why a mail failed but cannot resend it', async ({ page, server, openApp }) => {
  const { companyId } = await createFailedDelivery(server);
  await openApp(await addMember(server, companyId, 'viewer'));
  await openFailedInvoice(page);
  await expect(getButton(page, 'Resend')).toHaveCount(0);
});
