import { deliveryEndpoints } from '@treuva/domain/contract/deliveries';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { deliverDocumentJob } from './deliverDocument';
import { downloadDeliveryPdf, downloadInvoicePdf } from './downloads';
import { getDeliveryPages, getInvoicePages } from './previews';
import { markDeliveryShared, resendDelivery } from './resendDelivery';

export const deliveryFeature: Feature = {
  routes: bindRoutes(deliveryEndpoints, {
    downloadInvoicePdf,
    getInvoicePages,
    downloadDeliveryPdf,
    getDeliveryPages,
    resendDelivery,
    markDeliveryShared,
  }),
  jobs: [deliverDocumentJob],
};
