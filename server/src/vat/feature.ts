import { vatEndpoints } from '@treuva/domain/contract/vat';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { getNextVatDeadline } from './deadlines';
import { exportVatReturn } from './exportVatReturn';
import { fileVatReturn } from './fileVatReturn';
import { listVatPostings } from './listVatPostings';
import { getVatReturn } from './vatReturn';
import { assignZeroRateTurnover, setZeroRateReason } from './zeroRateReasons';

export const vatFeature: Feature = {
  routes: bindRoutes(vatEndpoints, {
    getVatReturn,
    listVatPostings,
    exportVatReturn,
    getNextVatDeadline,
    setZeroRateReason,
    assignZeroRateTurnover,
    fileVatReturn,
  }),
};
