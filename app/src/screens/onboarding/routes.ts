import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { OnboardingScreen } from './OnboardingScreen';

export type OnboardingRoutes = {
  NewCompany: undefined;
};

export const onboardingScreens: ScreenDefinitions<OnboardingRoutes> = {
  NewCompany: { component: OnboardingScreen, isEditor: true },
};
