import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './createServices';
import type { UiPlatform } from './platform/Platform';
import type { UiServices } from './ui/hooks/useServices';
import { AppNavigator } from './ui/navigation/AppNavigator';
import { StartupFailure } from './ui/screens/failure/StartupFailure';
import { ServicesProvider } from './ui/ServicesProvider';
import { createStyleHook } from './ui/theme/theme';
import { useAppFonts } from './ui/theme/useAppFonts';

export interface AppOptions extends Pick<UiServices, 'demoCredentials' | 'appVersion'> {
  servicesPromise: Promise<Services>;
  uiPlatform: UiPlatform;
}

type Startup = { status: 'pending' } | { status: 'ready'; services: UiServices } | { status: 'failed'; error: unknown };

/** Returns the root component. The entry point hands in everything that differs between a phone and a test. */
export function createApp({ servicesPromise, uiPlatform, demoCredentials, appVersion }: AppOptions): ComponentType {
  return function App(): ReactElement {
    const styles = useStyles();
    const areFontsLoaded = useAppFonts();
    const [startup, setStartup] = useState<Startup>({ status: 'pending' });

    useEffect(() => {
      servicesPromise.then(
        (services) =>
          setStartup({ status: 'ready', services: { ...services, ...uiPlatform, demoCredentials, appVersion } }),
        (error: unknown) => setStartup({ status: 'failed', error }),
      );
    }, []);

    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        <SafeAreaProvider>
          <KeyboardProvider>
            {areFontsLoaded && startup.status === 'failed' && <StartupFailure error={startup.error} />}
            {areFontsLoaded && startup.status === 'ready' && (
              <ErrorBoundary
                FallbackComponent={StartupFailure}
                onError={(error) => startup.services.crashReporter.reportError(error)}
              >
                <ServicesProvider services={startup.services}>
                  <AppNavigator />
                </ServicesProvider>
              </ErrorBoundary>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const useStyles = createStyleHook((colors) => ({ root: { flex: 1, backgroundColor: colors.header } }));
