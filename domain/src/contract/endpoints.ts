import { activityEndpoints } from './activity';
import { authEndpoints } from './auth';
import { bankEndpoints } from './bank';
import { bookEndpoints } from './books';
import { companyEndpoints } from './company';
import { companyExportEndpoints } from './companyExport';
import { contactImportEndpoints } from './contactImport';
import { contactEndpoints } from './contacts';
import { dashboardEndpoints } from './dashboard';
import { deliveryEndpoints } from './deliveries';
import { documentEndpoints } from './documents';
import { expenseEndpoints } from './expenses';
import { fileEndpoints } from './files';
import { folderEndpoints } from './folders';
import { invoiceEndpoints } from './invoices';
import { itemEndpoints } from './items';
import { noteEndpoints } from './notes';
import { paymentEndpoints } from './payments';
import { registerEndpoints } from './register';
import { reminderEndpoints } from './reminders';
import { reportEndpoints } from './reports';
import { teamEndpoints } from './team';
import { vatEndpoints } from './vat';
import type { EndpointInput, EndpointOutput, FileOutput } from './endpoint';

/** Every HTTP call. The routes, the client and the OpenAPI file are built from this object. */
export const endpoints = {
  ...activityEndpoints,
  ...authEndpoints,
  ...bankEndpoints,
  ...bookEndpoints,
  ...companyEndpoints,
  ...companyExportEndpoints,
  ...contactImportEndpoints,
  ...contactEndpoints,
  ...dashboardEndpoints,
  ...deliveryEndpoints,
  ...documentEndpoints,
  ...expenseEndpoints,
  ...fileEndpoints,
  ...folderEndpoints,
  ...invoiceEndpoints,
  ...itemEndpoints,
  ...noteEndpoints,
  ...paymentEndpoints,
  ...registerEndpoints,
  ...reminderEndpoints,
  ...reportEndpoints,
  ...teamEndpoints,
  ...vatEndpoints,
};

type Contract = typeof endpoints;

type NameMatching<Shape> = {
  [Name in EndpointName]: Contract[Name] extends Shape ? Name : never;
}[EndpointName];

export type EndpointName = keyof Contract;
export type UploadName = NameMatching<{ upload: object }>;
export type DownloadName = NameMatching<{ output: FileOutput }>;
export type CallName = Exclude<EndpointName, UploadName | DownloadName>;

export type Input<Name extends EndpointName> = EndpointInput<Contract[Name]>;
export type Output<Name extends EndpointName> = EndpointOutput<Contract[Name]>;
