import activity from './activity.json';
import auth from './auth.json';
import bank from './bank.json';
import books from './books.json';
import common from './common.json';
import companyExport from './companyExport.json';
import contactImport from './contactImport.json';
import contacts from './contacts.json';
import deliveries from './deliveries.json';
import documents from './documents.json';
import expenses from './expenses.json';
import files from './files.json';
import home from './home.json';
import invoiceEditor from './invoiceEditor.json';
import invoices from './invoices.json';
import items from './items.json';
import more from './more.json';
import notes from './notes.json';
import onboarding from './onboarding.json';
import payments from './payments.json';
import reminders from './reminders.json';
import reports from './reports.json';
import settings from './settings.json';
import team from './team.json';
import vat from './vat.json';

export const en = {
  activity,
  auth,
  bank,
  books,
  common,
  companyExport,
  contactImport,
  contacts,
  deliveries,
  documents,
  expenses,
  files,
  home,
  invoiceEditor,
  invoices,
  items,
  more,
  notes,
  onboarding,
  payments,
  reminders,
  reports,
  settings,
  team,
  vat,
};
