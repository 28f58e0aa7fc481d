import { invoiceEndpoints } from '@treuva/domain/contract/invoices';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { cancelInvoice } from './cancelInvoice';
import { carryOverInvoice } from './carryOverInvoice';
import { createInvoice, deleteInvoice, duplicateInvoice, updateInvoice } from './drafts';
import { listInvoices } from './listInvoices';
import { markOverdueJob } from './overdueJob';
import { getInvoice } from './queries';
import { sendInvoice } from './sendInvoice';
import { getInvoiceSummary } from './summary';

export const invoiceFeature: Feature = {
  routes: bindRoutes(invoiceEndpoints, {
    listInvoices,
    getInvoiceSummary,
    getInvoice,
    createInvoice,
    updateInvoice,
    deleteInvoice,
    sendInvoice,
    cancelInvoice,
    duplicateInvoice,
    carryOverInvoice,
  }),
  jobs: [markOverdueJob],
};
