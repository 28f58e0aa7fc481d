import { invoiceEndpoints } from '@treuva/domain/contract/invoices';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { createInvoice, deleteInvoice, updateInvoice } from './drafts';
import { listInvoices } from './listInvoices';
import { getInvoice } from './queries';
import { sendInvoice } from './sendInvoice';

export const invoiceFeature: Feature = {
  routes: bindRoutes(invoiceEndpoints, {
    listInvoices,
    getInvoice,
    createInvoice,
    updateInvoice,
    deleteInvoice,
    sendInvoice,
  }),
};
