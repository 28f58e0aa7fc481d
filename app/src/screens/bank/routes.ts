import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type BankRoutes = {
  Bank: undefined;
};

export const bankScreens: ScreenDefinitions<BankRoutes> = {};
