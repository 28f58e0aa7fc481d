import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type TeamRoutes = {
  Team: undefined;
  Activity: undefined;
  Profile: undefined;
  /** Open questions on any record, and the notes on the company. */
  Notes: undefined;
};

export const teamScreens: ScreenDefinitions<TeamRoutes> = {};
