import { bankEndpoints } from '@treuva/domain/contract/bank';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { importBankStatement } from './importStatement';
import { getBankLine, listBankLines } from './queries';
import { reopenBankLine } from './reopenLine';
import {
  assignBankLine,
  bookBankLineAsExpense,
  bookBankLineToAccount,
  matchBankLine,
  payExpenseWithBankLine,
  setBankLineAside,
} from './resolveLine';
import { listBankSuggestions } from './suggestions';
import { getBankSummary } from './summary';

export const bankFeature: Feature = {
  routes: bindRoutes(bankEndpoints, {
    importBankStatement,
    getBankSummary,
    listBankLines,
    getBankLine,
    listBankSuggestions,
    assignBankLine,
    matchBankLine,
    payExpenseWithBankLine,
    bookBankLineAsExpense,
    bookBankLineToAccount,
    setBankLineAside,
    reopenBankLine,
  }),
};
