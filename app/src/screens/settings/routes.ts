import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {};
