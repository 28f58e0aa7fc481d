import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { BankLineScreen } from './BankLineScreen';
import { BankScreen } from './BankScreen';

export type BankRoutes = {
  Bank: undefined;
  BankLine: { lineId: string };
};

export const bankScreens: ScreenDefinitions<BankRoutes> = {
  Bank: { component: BankScreen },
  BankLine: { component: BankLineScreen },
};
