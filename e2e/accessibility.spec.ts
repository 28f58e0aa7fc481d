import { addDays, toZurichDate } from '@treuva/domain/dates';
import { addMember, createOwner } from '../dev/accounts';
import { uploadDocument } from '../dev/sampleDocuments';
import { createSampleImage } from '../dev/sampleImage';
import { CONSULTING_LINE, createSentInvoice } from '../dev/sampleRecords';
import { expectText, openTab, tapButton } from './support/actions';
import { createStatement } from './support/bank';
import { test } from './support/fixtures';
import { createInvoicingCompany } from './support/invoiceEditor';
import { auditScreen } from './support/screenAudit';

const LONG_NAME = 'Wohnbaugenossenschaft Oberstrass-Unterstrass und Umgebung';

/** By tab. A key is the start of a button's name, and its value the buttons on what that opens. */
const TOURS = {
  Start: { '.*Firma wechseln': {}, 'Ertrag,': {}, 'So wird gerechnet': {} },
  Rechnungen: {
    '.*RE-00001': { 'Zahlung erfassen': {}, 'Weitere Aktionen': {}, 'Notiz hinzufügen': {} },
    Mahnen: {},
  },
  DocuBox: { '.*Mietvertrag': {}, 'Dokument hochladen': {} },
  Mehr: {
    '.*Inhaber': {},
    Kontakte: {
      '.*Wohnbau': { 'Neue Rechnung': { 'Artikel wählen': {}, Freitext: {} } },
      'Neuer Kontakt': {},
      Importieren: {},
    },
    Artikel: { '.*Consulting': { Bearbeiten: {} } },
    Buchhaltung: {
      Journal: { '.*RE-00001': {} },
      Konten: { '.*1100': {} },
      Erfolgsrechnung: {},
      Bilanz: {},
      'Neue Buchung': {},
      Anfangssaldi: {},
      'Buchhaltung prüfen': {},
    },
    Ausgaben: { '.*Wohnbau': {} },
    Bank: { '.*Wohnbau': { 'Auf ein Konto buchen': {} } },
    MWST: {},
    Notizen: {},
    Aktivitäten: {},
    Team: { 'Person einladen': {} },
    Einstellungen: { 'Firma bearbeiten': {}, 'MWST und Geschäftsjahr bearbeiten': {} },
    'Alle Daten exportieren': {},
    'Neue Firma': {},
  },
};

/** Has long names and seven-figure amounts. */
async function createLargeCompany(server) {
  const { owner, customer } = await createInvoicingCompany(server, {
    company: { legalName: 'Ingenieurgemeinschaft Zimmermann, Aeschlimann & Partner AG' },
    customer: { name: LONG_NAME },
  });
  const date = addDays(toZurichDate(new Date()), -125);
  const amount = '1234567.85';
  const lines = [{ ...CONSULTING_LINE, unitPrice: amount }];
  await createSentInvoice(owner, { contactId: customer.id, issueDate: date, lines });
  await owner.call('createExpense', {
    date,
    supplier: LONG_NAME,
    amounts: [{ gross: amount, vatRate: '8.1' }],
    paymentMethod: 'unpaid',
  });
  await owner.upload('importBankStatement', createStatement([{ amount, counterparty: LONG_NAME }]));
  await uploadDocument(owner, { ...(await createSampleImage()), fileName: 'Mietvertrag.png' });
  return owner;
}

async function auditTour(page, tour, parentName) {
  for (const [buttonName, nextTour] of Object.entries(tour)) {
    const screenName = `${parentName} > ${buttonName}`;
    await page
      .getByRole('button', { name: new RegExp(`^${buttonName}`) })
      .first()
      .click();
    await auditScreen(page, screenName);
    await auditTour(page, nextTour, screenName);
    await tapButton(page, /^(Zurück|Abbrechen|Schliessen)$/);
  }
}

async function auditTabs(page) {
  for (const tabName of Object.keys(TOURS)) {
    await openTab(page, tabName);
    await auditScreen(page, tabName);
  }
}

for (const [tabName, tour] of Object.entries(TOURS)) {
  test(`the screens under ${tabName} pass the audit`, async ({ page, server, openApp }) => {
    await openApp(await createLargeCompany(server), 'de');
    await openTab(page, tabName);
    await auditScreen(page, tabName);
    await auditTour(page, tour, tabName);
  });
}

test('the tabs pass the audit in dark mode', async ({ page, server, openApp }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(await createLargeCompany(server), 'de');
  await auditTabs(page);
});

test("a Viewer's empty tabs pass the audit", async ({ page, server, openApp }) => {
  const { companyId } = await createOwner(server);
  await openApp(await addMember(server, companyId, 'viewer'), 'de');
  await auditTabs(page);
});

test('the sign-in screen passes the audit', async ({ page, server }) => {
  await page.goto(server.appUrl);
  await expectText(page, 'Send code');
  await auditScreen(page, 'Sign-in');
});
