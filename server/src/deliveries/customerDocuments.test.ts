import sharp from 'sharp';
import { afterEach, describe, expect, it } from 'vitest';
import { addMember, createOwner, generateEmail } from '../../../dev/accounts';
import { decodeQrCode, extractPageTexts, extractText } from '../../../dev/pdfInspection';
import {
  CONSULTING_LINE,
  createCustomer,
  createDraft,
  createSentInvoice,
} from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { startTestServer, TEST_DATE } from '../../test/testServer';

const server = await startTestServer({ runsJobs: true });
afterEach(() => server.clock.setDate(TEST_DATE));

const PAYLOAD_INDEX = {
  iban: 3,
  creditorName: 5,
  amount: 18,
  debtor: 20,
  referenceType: 27,
  reference: 28,
};
const QR_IBAN = 'CH4431999123000889012';

async function readLatestMail(contact) {
  await waitForJobs(server);
  const mail = server.getMailsTo(contact.email).at(-1);
  return { mail, pdf: mail.attachments[0].content };
}

async function mailInvoice({ company = {}, customer = {}, draft = {} } = {}) {
  const owner = await createOwner(server, company);
  const contact = await createCustomer(owner, customer);
  const { id } = await createSentInvoice(owner, { ...draft, contactId: contact.id });
  return { owner, contact, id, ...(await readLatestMail(contact)) };
}

describe('the QR code of a mailed invoice', () => {
  it('holds every line of the payload', async () => {
    const { pdf } = await mailInvoice();
    expect((await decodeQrCode(pdf)).lines).toEqual([
      ...['SPC', '0200', '1', 'CH9300762011623852957'],
      ...['S', 'Muster AG', 'Bahnhofstrasse', '1a', '8001', 'Zürich', 'CH'],
      ...['', '', '', '', '', '', ''],
      ...['291.85', 'CHF'],
      ...['S', 'Keller Bau GmbH', 'Marktgasse', '28', '3011', 'Bern', 'CH'],
      ...['SCOR', 'RF84RE00001', 'Rechnung RE-00001', 'EPD'],
      '//S1/10/RE-00001/11/270107/30/123456788/32/8.1/40/0:30',
    ]);
  });

  it.each([
    [null, 'SCOR', 'RF3400042', 'RF34 0004 2'],
    [QR_IBAN, 'QRR', '000000000000000000000000420', '00 00000 00000 00000 00000 00420'],
  ])(
    'with the QR-IBAN %s holds a %s reference that is grouped only in print',
    async (qrIban, type, reference, printedReference) => {
      const { pdf } = await mailInvoice({
        company: { qrIban, invoicePrefix: '', nextInvoiceNo: 42 },
      });
      const { lines } = await decodeQrCode(pdf);
      expect([lines[PAYLOAD_INDEX.referenceType], lines[PAYLOAD_INDEX.reference]]).toEqual([
        type,
        reference,
      ]);
      expect(await extractText(pdf)).toContain(printedReference);
    },
  );

  it.each([1, 70])('is 46 mm wide with names and streets of %i characters', async length => {
    const text = 'Ü'.repeat(length);
    const address = { street: text, zip: '8001', city: 'Zürich' };
    const { pdf } = await mailInvoice({
      company: { legalName: text, address },
      customer: { name: text, address },
    });
    const { lines, widthMm } = await decodeQrCode(pdf);
    expect(widthMm).toBeCloseTo(46, 0);
    expect(lines.filter(line => line === text)).toHaveLength(4);
  });

  it('has no payer if the customer address is incomplete', async () => {
    const { pdf } = await mailInvoice({ customer: { address: { street: 'Marktgasse' } } });
    const { lines } = await decodeQrCode(pdf);
    expect(lines.slice(PAYLOAD_INDEX.debtor, PAYLOAD_INDEX.referenceType).join('')).toBe('');
    expect(await extractText(pdf)).toContain('Zahlbar durch (Name/Adresse)');
  });

  it.each([
    ['L’Atelier ☕ – Sàrl', "L'Atelier - Sàrl"],
    ['株式会社', '.'],
  ])('holds the name %s as %s', async (legalName, expected) => {
    const { pdf } = await mailInvoice({ company: { legalName }, customer: { name: legalName } });
    expect((await decodeQrCode(pdf)).lines[PAYLOAD_INDEX.creditorName]).toBe(expected);
  });

  it('scans even if both addresses consist of three-byte characters', async () => {
    const name = '€'.repeat(70);
    const address = {
      street: name,
      buildingNumber: '€'.repeat(16),
      zip: '€'.repeat(16),
      city: '€'.repeat(35),
    };
    const { pdf } = await mailInvoice({
      company: { legalName: name, address },
      customer: { name, address },
    });
    expect((await decodeQrCode(pdf)).lines[PAYLOAD_INDEX.creditorName]).toBe(name);
  });
});

describe('an invoice', () => {
  it('shows what VAT Act art. 26 requires', async () => {
    const { pdf } = await mailInvoice({
      draft: { serviceDateFrom: '2026-12-01', serviceDateTo: '2026-12-31' },
    });
    const text = await extractText(pdf);
    expect(text).toContain('Muster AG Bahnhofstrasse 1a 8001 Zürich');
    expect(text).toContain('CHE-123.456.788 MWST');
    expect(text).toContain('Keller Bau GmbH Marktgasse 28 3011 Bern');
    expect(text).toContain('Leistungszeitraum 01.12.2026 – 31.12.2026');
    expect(text).toContain('Consulting 2 150.00 10% 8.1% 270.00');
    expect(text).toContain('MWST 8.1% auf 270.00 21.85');
  });

  it('shows the same rounded total in the mail, the PDF and the QR code', async () => {
    const lines = [{ description: 'Repair', unitPrice: '138.66', vatRate: '8.1' }];
    const { mail, pdf } = await mailInvoice({ draft: { lines } });
    expect(mail.text).toContain('CHF 149.90');
    expect(await extractText(pdf)).toContain('11.25 Rundung -0.01 Total inkl. MWST CHF 149.90');
    expect((await decodeQrCode(pdf)).lines[PAYLOAD_INDEX.amount]).toBe('149.90');
  });

  it.each([
    ['de', 'Rechnung RE-00001', 'Zahlteil'],
    ['fr', 'Facture RE-00001', 'Section paiement'],
    ['it', 'Fattura RE-00001', 'Sezione pagamento'],
    ['en', 'Invoice RE-00001', 'Payment part'],
  ])('follows the contact language %s', async (language, title, slipTitle) => {
    const { mail, pdf } = await mailInvoice({ customer: { language } });
    expect(mail.subject).toBe(`${title} – Muster AG`);
    expect(await extractText(pdf)).toMatch(new RegExp(`${title}.*${slipTitle}`));
  });

  it('does not mention VAT for an unregistered company', async () => {
    const { mail, pdf } = await mailInvoice({ company: { vatRegistered: false } });
    expect(mail.text + (await extractText(pdf))).not.toMatch(/MWST|8\.1/);
  });

  it('has no subtotal that would only repeat the total', async () => {
    const { pdf } = await mailInvoice({
      company: { vatRegistered: false },
      draft: { lines: [{ ...CONSULTING_LINE, discountPct: '0' }] },
    });
    expect(await extractText(pdf)).toContain('Consulting 2 150.00 300.00 Total CHF 300.00');
  });

  it('prints extended Latin letters in the address and on both parts of the slip', async () => {
    const { pdf } = await mailInvoice({ customer: { name: 'Đorđević Şahin' } });
    expect((await extractText(pdf)).match(/Đorđević Şahin/g)).toHaveLength(3);
  });

  it('keeps markup in the message as text', async () => {
    const message = '<b>Danke</b> für 3x4 -> 12';
    const { mail, pdf } = await mailInvoice({ draft: { message } });
    expect(mail.html).toContain('&lt;b&gt;Danke&lt;/b&gt;');
    expect(await extractText(pdf)).toContain(message);
  });

  it('has no slip for a total of zero', async () => {
    const { pdf } = await mailInvoice({
      draft: { lines: [{ ...CONSULTING_LINE, discountPct: '100' }] },
    });
    expect(await decodeQrCode(pdf)).toBeNull();
    expect(await extractText(pdf)).toContain('Es ist keine Zahlung nötig.');
  });

  it('repeats the headings on every numbered page', async () => {
    const { pdf } = await mailInvoice({ draft: { lines: Array(65).fill(CONSULTING_LINE) } });
    expect(await extractPageTexts(pdf)).toEqual([
      expect.stringMatching(/Pos\. Beschreibung.* 1 \/ 3$/),
      expect.stringMatching(/^Pos\. Beschreibung.* 2 \/ 3$/),
      expect.stringMatching(/^Pos\. Beschreibung.* 65 Consulting.*Zahlteil.* 3 \/ 3$/),
    ]);
  });

  it('moves the slip to a page of its own instead of covering lines', async () => {
    const { pdf } = await mailInvoice({ draft: { lines: Array(12).fill(CONSULTING_LINE) } });
    const [firstPage, secondPage] = await extractPageTexts(pdf);
    expect(firstPage).not.toContain('Zahlteil');
    expect(secondPage).toContain('Zahlteil');
  });

  it('prints all of a description that is longer than a page', async () => {
    const steps = Array.from({ length: 150 }, (_, index) => `Step ${index}`);
    const { pdf } = await mailInvoice({
      draft: { lines: [{ ...CONSULTING_LINE, description: steps.join('\n') }] },
    });
    expect((await extractText(pdf)).match(/Step \d+/g)).toEqual(steps);
  });
});

describe('a draft', () => {
  it('is previewed with a mark, and without number or slip', async () => {
    const owner = await createOwner(server);
    const { id } = await createDraft(owner);
    const text = await extractText(await owner.download('downloadInvoicePdf', { id }));
    expect(text).toContain('ENTWURF');
    expect(text).not.toMatch(/RE-0|Zahlteil/);
  });

  it.each(['sendInvoice', 'getInvoicePages'])('with too much text is refused by %s', async name => {
    const owner = await createOwner(server);
    const lines = Array(51).fill({ ...CONSULTING_LINE, description: 'x'.repeat(2000) });
    const { id } = await createDraft(owner, { lines });
    await expect(owner.call(name, { id })).rejects.toMatchObject({ code: 'invoice_text_too_long' });
  });
});

describe('a logo', () => {
  const createImage = () =>
    sharp({ create: { width: 1500, height: 1000, channels: 3, noise: { type: 'gaussian' } } });

  async function renderWithLogo(bytes) {
    const owner = await createOwner(server);
    const { fileId } = await owner.upload('uploadFile', { fileName: 'logo', bytes });
    await server.db
      .updateTable('companies')
      .set({ logoFileId: fileId })
      .where('id', '=', owner.companyId)
      .execute();
    const { id } = await createSentInvoice(owner);
    return owner.download('downloadInvoicePdf', { id });
  }

  it.each(['jpeg', 'png'])('in %s format is embedded at print size', async format => {
    const pdf = await renderWithLogo(await createImage().toFormat(format).toBuffer());
    expect(pdf.toString('latin1')).toMatch(/\/Subtype \/Image[^>]*\/Height 283/);
  });

  it('is left out if it cannot be decoded', async () => {
    const pdf = await renderWithLogo((await createImage().png().toBuffer()).subarray(0, 20_000));
    expect(pdf.includes('/Subtype /Image')).toBe(false);
    expect(await extractText(pdf)).toContain('Rechnung RE-00001');
  });
});

describe('a reminder', () => {
  const REMINDER_DATES = ['2027-02-07', '2027-02-17', '2027-02-27'];

  async function mailReminders({ owner, contact, id }, level) {
    for (const date of REMINDER_DATES.slice(0, level)) {
      server.clock.setDate(date);
      await owner.call('sendReminder', { id });
      await waitForJobs(server);
    }
    return readLatestMail(contact);
  }

  it('includes the fee in the mail, the PDF and the QR code', async () => {
    const { mail, pdf } = await mailReminders(
      await mailInvoice({ company: { reminderFeeChf: '20.00' } }),
      2,
    );
    expect(mail.text).toContain('Offener Betrag: CHF 311.85');
    expect(await extractText(pdf)).toContain(
      'Mahngebühren inkl. 8.1% MWST 20.00 Offener Betrag CHF 311.85',
    );
    expect((await decodeQrCode(pdf)).lines[PAYLOAD_INDEX.amount]).toBe('311.85');
  });

  it('deducts payments', async () => {
    const sent = await mailInvoice();
    await sent.owner.call('recordPayment', { id: sent.id, amount: '100.00', date: TEST_DATE });
    const { pdf } = await mailReminders(sent, 3);
    expect(await extractText(pdf)).toMatch(
      /3\. Mahnung.*Erhaltene Zahlungen -100\.00 Offener Betrag CHF 191\.85/,
    );
  });

  it('goes to the current address with the original account and reference', async () => {
    const sent = await mailInvoice();
    const address = { street: 'Seeweg', buildingNumber: '2', zip: '3600', city: 'Thun' };
    const contact = await sent.owner.call('updateContact', {
      id: sent.contact.id,
      email: generateEmail(),
      address,
    });
    await sent.owner.call('updateCompany', { qrIban: QR_IBAN });
    const { pdf } = await mailReminders({ ...sent, contact }, 1);
    expect((await decodeQrCode(pdf)).lines).toEqual(
      expect.arrayContaining(['Seeweg', 'CH9300762011623852957', 'RF84RE00001']),
    );
  });

  it('carries only the letterhead of the company in which the user works', async () => {
    const { user } = await createOwner(server, { legalName: 'First AG' });
    const sent = await mailInvoice({ company: { legalName: 'Second AG', qrIban: QR_IBAN } });
    const admin = await addMember(server, sent.owner.companyId, 'admin', user.email);
    const { mail, pdf } = await mailReminders({ ...sent, owner: admin }, 1);
    expect(mail.from.value[0].name).toBe('Second AG');
    expect(await extractText(pdf)).not.toContain('First AG');
    expect((await decodeQrCode(pdf)).lines[PAYLOAD_INDEX.iban]).toBe(QR_IBAN);
  });
});

describe('a carried-over invoice', () => {
  async function carryOverInvoice(company = {}) {
    const owner = await createOwner(server, company);
    const contact = await createCustomer(owner);
    const { id } = await owner.call('carryOverInvoice', {
      contactId: contact.id,
      number: '2026/118',
      issueDate: '2026-11-02',
      dueDate: '2026-12-02',
      reference: 'RF18 5390 0754 7034',
      grossByRate: [{ vatRate: '8.1', gross: '540.50' }],
    });
    return { owner, contact, id };
  }

  it('has no PDF', async () => {
    const { owner, id } = await carryOverInvoice();
    await expect(owner.download('downloadInvoicePdf', { id })).rejects.toMatchObject({
      code: 'invoice_has_no_pdf',
    });
  });

  it('is reminded with its old reference', async () => {
    const { owner, contact, id } = await carryOverInvoice();
    await owner.call('sendReminder', { id });
    const { pdf } = await readLatestMail(contact);
    expect((await decodeQrCode(pdf)).lines[PAYLOAD_INDEX.reference]).toBe('RF18539007547034');
  });

  it('is reminded without a slip if the company had no IBAN', async () => {
    const { owner, contact, id } = await carryOverInvoice({ iban: null });
    await owner.call('sendReminder', { id });
    const text = await extractText((await readLatestMail(contact)).pdf);
    expect(text).toContain('Offener Betrag CHF 540.50');
    expect(text).not.toContain('Zahlteil');
  });
});

describe('a cancellation notice', () => {
  it('names and revokes the original, without a slip', async () => {
    const { owner, contact, id } = await mailInvoice({ customer: { language: 'en' } });
    await owner.call('cancelInvoice', { id, notice: 'email' });
    const text = await extractText((await readLatestMail(contact)).pdf);
    expect(text).toContain('revoke in full our invoice RE-00001 of 07.01.2027 for CHF 291.85');
    expect(text).toContain('VAT 8.1% on 270.00 -21.85');
    expect(text).not.toContain('Payment part');
  });
});
