import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { use, type ComponentType } from 'react';
import { useTheme } from 'styled-components/native';
import { OverlayHost } from '../components/common/Overlay';
import { ReducedMotionContext } from '../hooks/useEntranceAnimation';
import { IsOnlineContext } from '../hooks/useIsOnline';
import { useServerMonitor } from '../hooks/useServerMonitor';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useAppSelector } from '../store/hooks';
import { selectProfile, selectScope } from '../store/slices/session';
import type { RootRoutes } from './routes';
import { stackScreens } from './stackScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

const EDITOR_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

const companyScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {Object.entries(stackScreens).map(([name, { component, isEditor }]) => (
      <Stack.Screen
        key={name}
        name={name as keyof RootRoutes}
        component={component as ComponentType}
        options={isEditor ? EDITOR_OPTIONS : undefined}
      />
    ))}
  </>
);

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = use(ReducedMotionContext);
  const isSignedIn = useAppSelector(state => selectProfile(state) !== null);
  const scope = useAppSelector(selectScope);
  const isOnline = useServerMonitor(isSignedIn);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    // The key discards every screen and sheet of the previous company.
    <NavigationContainer
      key={scope?.companyId}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <IsOnlineContext value={isOnline}>
        <OverlayHost>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              cardStyle: { flex: 1 },
              animation: isMotionReduced ? 'none' : undefined,
            }}
          >
            {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
            {isSignedIn && !scope && (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
            {scope && companyScreens}
          </Stack.Navigator>
        </OverlayHost>
      </IsOnlineContext>
    </NavigationContainer>
  );
}
