import { CrashFallback } from '@/components/CrashFallback';
import { ICON_FONTS } from '@/components/Icon';
import { ServiceEventFeedback } from '@/components/ServiceEventFeedback';
import { ToastHost } from '@/components/ToastHost';
import { DeviceThemeProvider } from '@/context/DeviceThemeProvider';
import { NativeUiContext, type NativeUi } from '@/context/NativeUi';
import { ServicesContext } from '@/context/ServicesContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/createServices';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  nativeUi: NativeUi;
}

export function App({ services, nativeUi }: AppProps): ReactElement | null {
  const isReady = useStartup(services);
  if (!isReady) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <NativeUiContext value={nativeUi}>
        <I18nextProvider i18n={services.locale.i18n}>
          <DeviceThemeProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <StatusBar style="auto" />
                  <ErrorBoundary FallbackComponent={CrashFallback}>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ServiceEventFeedback />
                  <ToastHost />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </DeviceThemeProvider>
        </I18nextProvider>
      </NativeUiContext>
    </ServicesContext>
  );
}

/** Holds the splash screen until the stored data and the icon fonts have loaded, so the first frame is complete. */
function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([services.startup, loadAsync(ICON_FONTS)]).then(() => setIsReady(true));
  }, [services]);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);
  return isReady;
}
