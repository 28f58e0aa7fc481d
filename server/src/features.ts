import { activityFeature } from './activity/feature';
import { authFeature } from './auth/feature';
import { bankFeature } from './bank/feature';
import { bookFeature } from './books/feature';
import { companyFeature } from './company/feature';
import { companyExportFeature } from './companyExport/feature';
import { contactImportFeature } from './contactImport/feature';
import { contactFeature } from './contacts/feature';
import { dashboardFeature } from './dashboard/feature';
import { deliveryFeature } from './deliveries/feature';
import { documentFeature } from './documents/feature';
import { expenseFeature } from './expenses/feature';
import { fileFeature } from './files/feature';
import { invoiceFeature } from './invoices/feature';
import { itemFeature } from './items/feature';
import { maintenanceFeature } from './maintenance/feature';
import { noteFeature } from './notes/feature';
import { paymentFeature } from './payments/feature';
import { registerFeature } from './register/feature';
import { reminderFeature } from './reminders/feature';
import { reportFeature } from './reports/feature';
import { teamFeature } from './team/feature';
import { vatFeature } from './vat/feature';
import type { Route } from './http/route';
import type { Job } from './jobs/job';

export interface Feature {
  routes: Route[];
  jobs?: Job[];
}

export const features: Feature[] = [
  activityFeature,
  authFeature,
  bankFeature,
  bookFeature,
  companyFeature,
  companyExportFeature,
  contactImportFeature,
  contactFeature,
  dashboardFeature,
  deliveryFeature,
  documentFeature,
  expenseFeature,
  fileFeature,
  invoiceFeature,
  itemFeature,
  maintenanceFeature,
  noteFeature,
  paymentFeature,
  registerFeature,
  reminderFeature,
  reportFeature,
  teamFeature,
  vatFeature,
];
