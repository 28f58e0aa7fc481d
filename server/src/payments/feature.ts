import { paymentEndpoints } from '@treuva/domain/contract/payments';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { applyCredit, getCredit, refundCredit } from './credit';
import { recordPayment } from './recordPayments';
import { reversePayment } from './reversePayment';
import { undoWriteOff, writeOffInvoice } from './writeOffs';

export const paymentFeature: Feature = {
  routes: bindRoutes(paymentEndpoints, {
    recordPayment,
    reversePayment,
    writeOffInvoice,
    undoWriteOff,
    applyCredit,
    getCredit,
    refundCredit,
  }),
};
