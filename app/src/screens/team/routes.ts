import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { ActivityScreen } from './ActivityScreen';
import { NotesScreen } from './NotesScreen';
import { ProfileScreen } from './ProfileScreen';
import { TeamScreen } from './TeamScreen';

export type TeamRoutes = {
  Team: undefined;
  Activity: undefined;
  Profile: undefined;
  /** Open questions on any record, and the notes on the company. */
  Notes: undefined;
};

export const teamScreens: ScreenDefinitions<TeamRoutes> = {
  Team: { component: TeamScreen },
  Profile: { component: ProfileScreen },
  Activity: { component: ActivityScreen },
  Notes: { component: NotesScreen },
};
