import '@expo/metro-runtime';
import { App } from '@/App';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import type { NativeUi } from '@/context/NativeUi';
import { ThemeContext } from '@/context/ThemeContext';
import { createServices } from '@/services/createServices';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform, RefreshControl, useColorScheme } from 'react-native';
import { BrowserRefreshControl } from './preview/BrowserRefreshControl';
import { confirm, ConfirmDialog } from './preview/ConfirmDialog';
import { createPreviewPlatform } from './preview/createPreviewPlatform';
import { DateTimePicker } from './preview/DateTimePicker';
import { NotificationBanner } from './preview/NotificationBanner';
import { readPreviewSettings } from './preview/previewSettings';

const platform = createPreviewPlatform(readPreviewSettings());
const services = createServices(platform);
// For the browser's console and the browser tests.
Object.assign(globalThis, { warmside: services });

const nativeUi: NativeUi = {
  confirm,
  DateTimePicker,
  RefreshControl: Platform.OS === 'web' ? BrowserRefreshControl : RefreshControl,
};

function Preview(): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <App services={services} nativeUi={nativeUi} />
      <NotificationBanner notifier={platform.notifier} />
      <ConfirmDialog />
    </ThemeContext>
  );
}

registerRootComponent(Preview);
