import { createUserClient, generateEmail, SAMPLE_COMPANY } from '../../../dev/accounts';
import { createApiClient } from '../../../dev/apiClient';
import { CONSULTING_LINE } from '../../../dev/sampleRecords';
import { parseRow } from '../books';
import { TEST_DATE } from '../testServer';
import { listInputFields } from './inputFields';

const reason = 'Entered by mistake';
const lastQuarter = { from: '2026-10-01', to: '2026-12-31' };

async function requestSignInCode(server) {
  const email = generateEmail();
  await createApiClient(server.url).call('requestCode', { email });
  const { text } = server.mailCatcher.mails.find(mail => mail.recipients.includes(email));
  return { email, code: /\d{6}/.exec(text)[0] };
}

const buildAccountInputs = (ids, server) => ({
  requestCode: () => ({ email: generateEmail() }),
  verifyCode: () => requestSignInCode(server),
  refreshSession: async () => ({ refreshToken: (await createUserClient(server)).refreshToken }),
  signOut: {},
  signOutEverywhere: {},
  getProfile: {},
  updateProfile: { displayName: 'Anna Meier' },
  searchRegister: { q: 'Muster' },
  createCompany: SAMPLE_COMPANY,
  getCompany: {},
  updateCompany: { logoFileId: ids.file },
  exportCompany: {},
  listCompanyOverviews: {},
  listActivities: {},
  listMembers: {},
  inviteMember: { email: 'invited@example.test', role: 'member' },
  resendInvite: { id: ids.invite },
  changeRole: { id: ids.viewerMembership, role: 'member' },
  removeMember: { id: ids.viewerMembership },
  leaveCompany: {},
  listNotes: { targetType: 'contact', targetId: ids.customer },
  createNote: { targetType: 'contact', targetId: ids.customer, text: 'Hi', fileId: ids.noteFile },
  uploadNoteFile: {},
  replyToQuestion: { id: ids.question, text: 'None', fileId: ids.noteFile },
  updateQuestion: { id: ids.question, isAnswered: true },
});

function buildContactAndItemInputs(ids) {
  const files = { imageFileIds: [ids.file], attachmentFileIds: [ids.file] };
  return {
    listContacts: {},
    createContact: { name: 'Frei AG' },
    getContact: { id: ids.customer },
    updateContact: { id: ids.customer, phone: '044 123 45 67' },
    deleteContact: { id: ids.unusedContact },
    previewContactImport: {},
    importContacts: {},
    listItems: {},
    getItem: { id: ids.item },
    createItem: { ...files, name: 'Chair', unitPriceChf: '80.00', variants: [{ name: 'Oak' }] },
    updateItem: { ...files, id: ids.item, variants: [{ id: ids.variant, name: 'Junior' }] },
    deleteItem: { id: ids.item },
  };
}

function buildInvoiceInputs(ids) {
  const line = { ...CONSULTING_LINE, itemId: ids.item, variantId: ids.variant };
  const draft = { contactId: ids.customer, lines: [line] };
  return {
    listInvoices: { contactId: ids.customer, itemId: ids.item },
    getInvoiceSummary: { contactId: ids.customer },
    getInvoice: { id: ids.overdueInvoice },
    createInvoice: draft,
    updateInvoice: { ...draft, id: ids.ownerDraft },
    deleteInvoice: { id: ids.memberDraft },
    sendInvoice: { id: ids.memberDraft },
    cancelInvoice: { id: ids.overdueInvoice, notice: 'email' },
    duplicateInvoice: { id: ids.overdueInvoice },
    carryOverInvoice: {
      contactId: ids.customer,
      number: 'OLD-17',
      issueDate: '2026-09-01',
      dueDate: '2026-10-01',
      grossByRate: [{ vatRate: '8.1', gross: '108.10' }],
    },
    downloadInvoicePdf: { id: ids.overdueInvoice },
    getInvoicePages: { id: ids.overdueInvoice },
    downloadDeliveryPdf: { id: ids.delivery },
    getDeliveryPages: { id: ids.delivery },
    resendDelivery: { id: ids.delivery },
    markDeliveryShared: { id: ids.delivery },
    recordPayment: { id: ids.overdueInvoice, amount: '100.00', acceptOverpayment: true },
    reversePayment: { id: ids.paidInvoice, paymentId: ids.payment, reason },
    writeOffInvoice: { id: ids.overdueInvoice },
    undoWriteOff: { id: ids.writtenOffInvoice },
    applyCredit: { id: ids.overdueInvoice },
    getCredit: { id: ids.customer },
    refundCredit: { id: ids.customer, amount: '10.00' },
    previewReminder: { id: ids.overdueInvoice },
    sendReminder: { id: ids.overdueInvoice },
    listDueReminders: {},
    sendReminders: { invoiceIds: [ids.overdueInvoice] },
    waiveFees: { id: ids.invoiceWithOpenFee },
  };
}

function buildDocumentInputs(ids) {
  const links = {
    folderId: ids.folder,
    linkedContactId: ids.customer,
    linkedInvoiceId: ids.overdueInvoice,
  };
  return {
    uploadFile: {},
    downloadFile: { id: ids.file },
    getFileInfo: { id: ids.file },
    getFileThumbnail: { id: ids.file },
    getFilePages: { id: ids.file },
    listDocuments: { folderId: ids.folder, contactId: ids.customer, invoiceId: ids.overdueInvoice },
    getDocumentSummary: {},
    createDocument: { ...links, fileId: ids.file },
    getDocument: { id: ids.document },
    downloadDocument: { id: ids.document },
    updateDocument: { ...links, id: ids.document },
    deleteDocument: { id: ids.document },
    retryDocumentReading: { id: ids.document },
    dismissDocumentBooking: { id: ids.document },
    attachVoucher: { id: ids.document, entryId: ids.manualEntry },
    detachVoucher: { id: ids.voucher, entryId: ids.manualEntry },
    listFolders: {},
    listAllFolders: {},
    createFolder: { name: 'Leasing', parentId: ids.folder },
    getFolder: { id: ids.folder },
    updateFolder: { id: ids.folder, parentId: ids.otherFolder },
    deleteFolder: { id: ids.folder },
  };
}

function buildExpenseAndBankInputs(ids) {
  const links = { contactId: ids.customer, documentId: ids.document };
  return {
    listExpenses: { contactId: ids.customer },
    getExpenseSummary: {},
    listRecentSuppliers: { contactId: ids.customer },
    createExpense: { ...links, supplier: 'Kiosk', amounts: [{ gross: '54.05', vatRate: '8.1' }] },
    getExpense: { id: ids.paidExpense },
    updateExpense: { ...links, id: ids.memberProposal },
    deleteExpense: { id: ids.memberProposal },
    bookExpense: { ...links, id: ids.memberProposal },
    payExpense: { id: ids.unpaidExpense },
    undoExpensePayment: { id: ids.paidExpense, reason },
    reverseExpense: { id: ids.paidExpense, reason },
    importBankStatement: {},
    getBankSummary: {},
    listBankLines: {},
    getBankLine: { id: ids.creditLine },
    listBankSuggestions: { id: ids.debitLine },
    assignBankLine: { id: ids.creditLine, invoiceId: ids.overdueInvoice },
    matchBankLine: { id: ids.debitLine, entryId: ids.manualEntry },
    payExpenseWithBankLine: { id: ids.debitLine, expenseId: ids.unpaidExpense },
    bookBankLineAsExpense: { id: ids.debitLine, supplier: 'Kiosk' },
    bookBankLineToAccount: { id: ids.debitLine, account: '6500' },
    setBankLineAside: { id: ids.creditLine },
    reopenBankLine: { id: ids.setAsideLine },
  };
}

function buildBookInputs(ids) {
  const entry = { date: TEST_DATE, rows: [parseRow('6500/1020 54.05 8.1')] };
  return {
    listAccounts: {},
    createAccount: { number: '6599', name: 'Coffee' },
    renameAccount: { number: '6598', name: 'Flowers' },
    deleteAccount: { number: '6598' },
    listJournal: {
      invoiceId: ids.overdueInvoice,
      sourceId: ids.overdueInvoice,
      entryId: ids.invoiceEntry,
      correctsEntryId: ids.manualEntry,
    },
    getJournalEntry: { id: ids.manualEntry },
    createManualEntry: entry,
    correctManualEntry: { ...entry, id: ids.manualEntry, reason },
    reverseManualEntry: { id: ids.manualEntry, reason },
    moveEntryAccount: { id: ids.invoiceEntry, fromAccount: '3200', toAccount: '3400', reason },
    getOpeningBalances: {},
    setOpeningBalances: { date: '2026-07-01', balances: [{ account: '1020', balance: '500.00' }] },
    lockPeriod: { lockDate: '2026-09-30' },
    reopenPeriod: { reason },
    verifyBooks: {},
  };
}

const buildReportInputs = ids => ({
  getDashboard: {},
  getForecast: {},
  getForecastExplanation: {},
  getTodos: {},
  getSetupProgress: {},
  getBalances: {},
  getAccountLedger: { account: '1100' },
  getIncomeStatement: {},
  getBalanceSheet: {},
  getTrialBalance: {},
  getAgedReceivables: {},
  exportReport: { type: 'incomeStatement' },
  exportAccountLedger: { account: '1100' },
  exportJournal: {},
  getVatReturn: lastQuarter,
  listVatPostings: { ...lastQuarter, figure: '200' },
  exportVatReturn: lastQuarter,
  getNextVatDeadline: {},
  setZeroRateReason: { entryId: ids.zeroRateEntry, reason: '220' },
  assignZeroRateTurnover: { from: '2027-01-01', to: '2027-03-31', reason: '220' },
  fileVatReturn: lastQuarter,
});

const INPUT_BUILDERS = [
  buildAccountInputs,
  buildContactAndItemInputs,
  buildInvoiceInputs,
  buildDocumentInputs,
  buildExpenseAndBankInputs,
  buildBookInputs,
  buildReportInputs,
];

/**
 * Returns an input with which the endpoint `name` succeeds in a company from populateCompany().
 * An entry is a function if its value works only once.
 */
export async function getSampleInput(server, { ids }, name) {
  const input = INPUT_BUILDERS.map(buildInputs => buildInputs(ids, server)[name]).find(Boolean);
  if (!input) throw new Error(`The endpoint ${name} has no entry in sampleInputs.ts`);
  return typeof input === 'function' ? input() : input;
}

/** Returns the sample input without its optional fields, such as the filters of a list. */
export async function getRequiredInput(server, company, name) {
  const input = await getSampleInput(server, company, name);
  const requiredFields = listInputFields(name).filter(field => !field.optional);
  return Object.fromEntries(requiredFields.map(({ path: [key] }) => [key, input[key]]));
}
