import { reportEndpoints } from '@treuva/domain/contract/reports';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { getAccountLedger } from './accountLedger';
import { getAgedReceivables } from './agedReceivables';
import { exportAccountLedger } from './exportAccountLedger';
import { exportJournal } from './exportJournal';
import { exportReport } from './exportReport';
import { getBalances, getBalanceSheet, getIncomeStatement, getTrialBalance } from './statements';

export const reportFeature: Feature = {
  routes: bindRoutes(reportEndpoints, {
    getBalances,
    getAccountLedger,
    getIncomeStatement,
    getBalanceSheet,
    getTrialBalance,
    getAgedReceivables,
    exportReport,
    exportAccountLedger,
    exportJournal,
  }),
};
