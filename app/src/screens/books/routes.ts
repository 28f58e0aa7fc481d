import type { DateRange } from '@treuva/domain/dates';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type BookRoutes = {
  Books: undefined;
  AccountLedger: { account: string } & Partial<DateRange>;
  JournalEntry: { entryId: string };
};

export const bookScreens: ScreenDefinitions<BookRoutes> = {};
