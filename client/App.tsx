import { CrashFallback } from '@/components/CrashFallback';
import { ICON_FONTS } from '@/components/Icon';
import { ServiceEventFeedback } from '@/components/ServiceEventFeedback';
import { StorageUnreadableNotice } from '@/components/StorageUnreadableNotice';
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
import { useStore } from 'zustand';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  nativeUi: NativeUi;
}

export function App({ services, nativeUi }: AppProps): ReactElement | null {
  const hasStarted = useHasSettled(() => services.startup);
  const areFontsLoaded = useHasSettled(() => loadAsync(ICON_FONTS));
  const { hasReadFailed } = useStore(services.stores.storageStatus);
  // The splash screen stays until the first frame can be complete.
  const isVisible = areFontsLoaded && (hasStarted || hasReadFailed);
  useEffect(() => {
    if (isVisible) {
      SplashScreen.hide();
    }
  }, [isVisible]);
  if (!isVisible) {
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
                    {hasStarted ? <RootNavigator /> : <StorageUnreadableNotice />}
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

/** Calls `startTask` once. */
function useHasSettled(startTask: () => Promise<void>): boolean {
  const [task] = useState(startTask);
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    void Promise.allSettled([task]).then(() => setHasSettled(true));
  }, [task]);
  return hasSettled;
}
