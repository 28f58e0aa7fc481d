import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { Logo } from './assets/Logo';
import { CenteredPage, CrashScreen, ErrorBoundary } from './components/common/ErrorBoundary';
import { ToastHost } from './components/common/ToastHost';
import { EnvironmentContext, type Environment } from './environment';
import { ReducedMotionContext, useSystemReducedMotion } from './hooks/useEntranceAnimation';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppDispatch } from './store/hooks';
import { restoreSession } from './store/sessionThunks';
import { createAppStore } from './store/store';
import { darkTheme, lightTheme } from './theme/themes';

/** Shows the logo until the stored session is loaded. A locked keychain can be retried. */
function SessionGate() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'restoring' | 'ready' | 'failed'>('restoring');

  useEffect(() => {
    if (status !== 'restoring') return;
    dispatch(restoreSession()).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status, dispatch]);

  if (status === 'ready') return <RootNavigator />;
  if (status === 'failed') return <CrashScreen onRestart={() => setStatus('restoring')} />;
  return (
    <CenteredPage>
      <Logo size={96} />
    </CenteredPage>
  );
}

export function App(environment: Environment) {
  const [store] = useState(() => createAppStore(environment));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isMotionReduced = useSystemReducedMotion();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <EnvironmentContext value={environment}>
          <Provider store={store}>
            <ThemeProvider theme={theme}>
              <ReducedMotionContext value={isMotionReduced}>
                <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
                <ErrorBoundary>
                  <SessionGate />
                </ErrorBoundary>
                <ToastHost />
              </ReducedMotionContext>
            </ThemeProvider>
          </Provider>
        </EnvironmentContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
