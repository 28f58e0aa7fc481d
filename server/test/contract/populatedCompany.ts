import { addMember, createOwner, generateEmail } from '../../../dev/accounts';
import { uploadDocument } from '../../../dev/sampleDocuments';
import { createSampleImage } from '../../../dev/sampleImage';
import {
  CONSULTING_LINE,
  createCustomer,
  createDraft,
  createSentInvoice,
} from '../../../dev/sampleRecords';
import { importLine } from '../bank';
import { postManualEntry, uploadReceipt } from '../books';
import { createExpense } from '../expenses';
import { TEST_DATE } from '../testServer';

async function createTeam(server, owner) {
  return {
    owner,
    admin: await addMember(server, owner.companyId, 'admin'),
    member: await addMember(server, owner.companyId, 'member'),
    viewer: await addMember(server, owner.companyId, 'viewer'),
    operator: await addMember(server, owner.companyId, 'operator'),
  };
}

export async function getMembershipId(client) {
  return (await client.call('getProfile')).memberships[0].id;
}

/** The second Owner lets the first one leave. */
async function createMemberships(server, { owner, viewer }) {
  const secondOwner = await addMember(server, owner.companyId, 'owner');
  const invite = await owner.call('inviteMember', { email: generateEmail(), role: 'member' });
  return {
    invite: invite.id,
    ownerMembership: await getMembershipId(secondOwner),
    viewerMembership: await getMembershipId(viewer),
  };
}

async function createItems({ owner }) {
  const values = { name: 'Consulting', unitPriceChf: '150.00' };
  const item = await owner.call('createItem', { ...values, variants: [{ name: 'Senior' }] });
  await owner.call('createItem', { ...values, name: 'Training' });
  return { item: item.id, variant: item.variants[0].id };
}

async function createInvoiceWithOpenFee(server, owner, contactId) {
  const { id, total } = await createSentInvoice(owner, { contactId, issueDate: '2026-10-01' });
  server.clock.setDate('2026-12-01');
  await owner.call('sendReminder', { id });
  server.clock.setDate(TEST_DATE);
  await owner.call('sendReminder', { id });
  return owner.call('recordPayment', { id, amount: total });
}

/** The overpayment of `paidInvoice` leaves the customer with credit. */
async function createInvoices(server, { owner, member }, contactId) {
  const getEntryId = async ({ id }) =>
    (await owner.call('listJournal', { invoiceId: id })).items[0].entryId;
  const { id } = await createDraft(owner, { contactId, issueDate: '2026-10-01' });
  const overdueInvoice = await owner.call('sendInvoice', { id, delivery: 'share' });
  const paidInvoice = await owner.call('recordPayment', {
    id: (await createSentInvoice(owner, { contactId })).id,
    amount: '400.00',
    acceptOverpayment: true,
  });
  const writtenOffInvoice = await createSentInvoice(owner, { contactId });
  await owner.call('writeOffInvoice', { id: writtenOffInvoice.id });
  const lines = [{ ...CONSULTING_LINE, vatRate: '0' }];
  return {
    memberDraft: (await createDraft(member, { contactId })).id,
    ownerDraft: (await createDraft(owner, { contactId })).id,
    overdueInvoice: overdueInvoice.id,
    delivery: overdueInvoice.deliveries[0].id,
    invoiceEntry: await getEntryId(overdueInvoice),
    paidInvoice: paidInvoice.id,
    payment: paidInvoice.payments[0].id,
    writtenOffInvoice: writtenOffInvoice.id,
    invoiceWithOpenFee: (await createInvoiceWithOpenFee(server, owner, contactId)).id,
    zeroRateEntry: await getEntryId(await createSentInvoice(owner, { contactId, lines })),
  };
}

async function createDocuments({ owner }) {
  const image = await createSampleImage();
  return {
    file: (await owner.upload('uploadFile', image)).fileId,
    noteFile: (await owner.upload('uploadNoteFile', image)).fileId,
    document: (await uploadDocument(owner, { ...image, fileName: 'receipt.png' })).id,
    folder: (await owner.call('createFolder', { name: 'Vehicles' })).id,
    otherFolder: (await owner.call('createFolder', { name: 'Archive' })).id,
  };
}

async function createBooks({ owner, member }) {
  await owner.call('createAccount', { number: '6598', name: 'Plants' });
  await owner.call('lockPeriod', { lockDate: '2026-06-30' });
  const manualEntry = await postManualEntry(owner, '2027-01-05', '6500/1020 108.10');
  const voucher = await uploadReceipt(owner);
  await owner.call('attachVoucher', { id: voucher.id, entryId: manualEntry.id });
  const bill = { paymentMethod: 'unpaid', date: '2026-12-15' };
  const paidExpense = await createExpense(owner, { ...bill, supplier: 'Druckerei Frei' });
  await owner.call('payExpense', { id: paidExpense.id });
  return {
    manualEntry: manualEntry.id,
    voucher: voucher.id,
    paidExpense: paidExpense.id,
    unpaidExpense: (await createExpense(owner, { ...bill, supplier: 'Garage Roth' })).id,
    memberProposal: (await createExpense(member)).id,
  };
}

async function createBankLines({ owner }) {
  const setAsideLine = await importLine(owner, { amount: '5.00' });
  await owner.call('setBankLineAside', { id: setAsideLine.id });
  return {
    setAsideLine: setAsideLine.id,
    creditLine: (await importLine(owner, { amount: '100.00' })).id,
    debitLine: (await importLine(owner, { amount: '108.10', direction: 'debit' })).id,
  };
}

async function createQuestion({ operator }) {
  const target = { targetType: 'company', targetId: operator.companyId };
  await operator.call('createNote', { ...target, text: 'The year-end closing has started.' });
  return operator.call('createNote', { ...target, text: 'Any new loans?', isQuestion: true });
}

/**
 * Gives a company one client per role and a record in each state that a call needs. The company is
 * new unless `existingOwner` is given, whose company must charge a reminder fee.
 */
export async function populateCompany(server, existingOwner?) {
  const owner = existingOwner ?? (await createOwner(server, { reminderFeeChf: '20.00' }));
  const team = await createTeam(server, owner);
  const customer = await createCustomer(team.owner);
  const ids = {
    company: team.owner.companyId,
    customer: customer.id,
    unusedContact: (await createCustomer(team.owner)).id,
    question: (await createQuestion(team)).id,
    ...(await createMemberships(server, team)),
    ...(await createItems(team)),
    ...(await createInvoices(server, team, customer.id)),
    ...(await createDocuments(team)),
    ...(await createBooks(team)),
    ...(await createBankLines(team)),
  };
  return { team, ids };
}
