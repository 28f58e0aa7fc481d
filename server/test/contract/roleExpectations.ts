const ALL_ROLES = ['owner', 'admin', 'member', 'viewer', 'operator'];
const SIGNED_IN_USERS = [...ALL_ROLES, 'removedMember', 'otherCompanyOwner'];

/**
 * The role table of docs/roles.md, with the calls that make up each action. It is written out on
 * purpose: deriving it from the contract's permissions would make the test agree with any mistake.
 */
export const ROLE_EXPECTATIONS = [
  {
    action: 'Sign in',
    allowed: [...SIGNED_IN_USERS, 'anonymous'],
    calls: 'requestCode verifyCode refreshSession',
  },
  {
    action: 'Own name and language; register lookup; create or switch company; sign out',
    allowed: SIGNED_IN_USERS,
    calls: `getProfile updateProfile searchRegister createCompany listCompanyOverviews signOut
      signOutEverywhere`,
  },
  {
    action: 'Read and search all records and settings',
    allowed: ALL_ROLES,
    calls: `getDashboard getForecast getForecastExplanation getTodos getSetupProgress listContacts
      getContact getCredit listItems getItem listInvoices getInvoiceSummary getInvoice listDocuments
      getDocumentSummary getDocument listFolders getFolder listExpenses getExpenseSummary getExpense
      listRecentSuppliers listAccounts listJournal getJournalEntry getOpeningBalances getBalances
      getAccountLedger getIncomeStatement getBalanceSheet getTrialBalance getAgedReceivables
      listAllFolders listNotes listActivities getCompany`,
  },
  {
    action: 'Download existing PDFs, files and reports',
    allowed: ALL_ROLES,
    calls: `downloadInvoicePdf getInvoicePages downloadDeliveryPdf getDeliveryPages downloadDocument
      downloadFile getFileInfo getFileThumbnail getFilePages exportReport exportAccountLedger
      exportJournal exportVatReturn`,
  },
  {
    action: 'Verify books; read bank lines and VAT figures; leave the company',
    allowed: ALL_ROLES,
    calls: `verifyBooks getBankSummary listBankLines getBankLine listBankSuggestions getVatReturn
      listVatPostings getNextVatDeadline leaveCompany`,
  },
  {
    action: 'Create, edit, import contacts; create, edit items',
    allowed: ['owner', 'admin', 'member'],
    calls: 'createContact updateContact previewContactImport importContacts createItem updateItem',
  },
  {
    action: 'Delete contacts, items, documents and folders',
    allowed: ['owner', 'admin'],
    calls: 'deleteContact deleteItem deleteDocument deleteFolder',
  },
  {
    action: 'Create, edit drafts; duplicate an invoice; delete a draft of the Member',
    allowed: ['owner', 'admin', 'member'],
    calls: 'createInvoice updateInvoice duplicateInvoice deleteInvoice',
  },
  {
    action: 'Send, issue and share, resend, remind, cancel',
    allowed: ['owner', 'admin'],
    calls: `sendInvoice resendDelivery markDeliveryShared listDueReminders previewReminder
      sendReminder sendReminders cancelInvoice`,
  },
  {
    action: 'Record a payment; waive fees; refund or apply credit',
    allowed: ['owner', 'admin'],
    calls: 'recordPayment waiveFees refundCredit applyCredit',
  },
  {
    action: 'Upload, rename, move, tag, link documents; create, rename folders; retry OCR',
    allowed: ['owner', 'admin', 'member'],
    calls:
      'uploadFile createDocument updateDocument createFolder updateFolder retryDocumentReading',
  },
  {
    action: 'Enter an expense, as a proposal or a booking',
    allowed: ['owner', 'admin', 'member', 'operator'],
    calls: 'createExpense updateExpense deleteExpense dismissDocumentBooking',
  },
  {
    action: 'Correct a posting or payment; write off',
    allowed: ['owner', 'admin', 'operator'],
    calls: `correctManualEntry reverseManualEntry moveEntryAccount reversePayment writeOffInvoice
      undoWriteOff undoExpensePayment reverseExpense`,
  },
  {
    action: 'Book expenses, manual entries, opening figures; edit accounts',
    allowed: ['owner', 'admin', 'operator'],
    calls: `bookExpense payExpense createManualEntry attachVoucher detachVoucher setOpeningBalances
      createAccount renameAccount deleteAccount setZeroRateReason assignZeroRateTurnover`,
  },
  {
    action: 'Enter carried-over invoices; import and review bank statements',
    allowed: ['owner', 'admin', 'operator'],
    calls: `carryOverInvoice importBankStatement assignBankLine matchBankLine payExpenseWithBankLine
      bookBankLineAsExpense bookBankLineToAccount setBankLineAside reopenBankLine`,
  },
  {
    action: 'Lock a period; mark a VAT return as filed; export the whole company',
    allowed: ['owner', 'admin', 'operator'],
    calls: 'lockPeriod fileVatReturn exportCompany',
  },
  {
    action: 'Reopen a period; change settings',
    allowed: ['owner', 'admin'],
    calls: 'reopenPeriod updateCompany',
  },
  {
    action: 'Add a note; see members and invites',
    allowed: ['owner', 'admin', 'member', 'operator'],
    calls: 'createNote uploadNoteFile replyToQuestion updateQuestion listMembers',
  },
  {
    action: 'Invite, revoke, change role, remove (not Owners)',
    allowed: ['owner', 'admin'],
    calls: 'inviteMember resendInvite changeRole removeMember',
  },
].map(row => ({ ...row, calls: row.calls.split(/\s+/) }));
