import { expectToast, fillFields, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany, listInvoices, startInvoice } from './support/invoiceEditor';

const CASES = [
  { field: 'iban', input: 'ch93 0076 2011 6238 5295 7', referencePattern: /^RF\d\d/ },
  { field: 'qrIban', input: 'CH44 3199 9123 0008 8901 2', referencePattern: /^\d{27}$/ },
];

for (const { field, input, referencePattern } of CASES) {
  test(`the first Send asks for the account, stores it as ${field} and carries on`, async ({
    page,
    server,
    openApp,
  }) => {
    const { owner } = await createInvoicingCompany(server, { company: { iban: null } });
    await openApp(owner);
    await startInvoice(page);
    await tapButton(page, 'Send');
    await tapButton(page, 'Send by e-mail');
    await fillFields(page, { 'IBAN or QR-IBAN': input });
    await tapButton(page, 'Save and continue');

    await expectToast(page, 'RE-00001');
    const company = await owner.call('getCompany');
    expect(company[field]).toBe(input.replaceAll(' ', '').toUpperCase());
    const [invoice] = await listInvoices(owner);
    expect(invoice.reference).toMatch(referencePattern);
  });
}
