import '@expo/metro-runtime';
import { App } from '@/App';
import { DeviceThemeProvider } from '@/context/DeviceThemeProvider';
import type { NativeUi } from '@/context/NativeUi';
import { confirm as systemConfirm } from '@/platform/confirm';
import { DateTimePicker as SystemDateTimePicker } from '@/platform/DateTimePicker';
import { createServices } from '@/services/createServices';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { BrowserRefreshControl } from './preview/BrowserRefreshControl';
import { confirm, ConfirmDialog } from './preview/ConfirmDialog';
import { createPreviewPlatform } from './preview/createPreviewPlatform';
import { DateTimePicker } from './preview/DateTimePicker';
import { NotificationBanner } from './preview/NotificationBanner';
import { readPreviewSettings } from './preview/previewSettings';

const platform = createPreviewPlatform(readPreviewSettings());
const services = createServices(platform);
// For the browser's console and the browser tests.
Object.assign(globalThis, { warmsideNetwork: platform.network, warmside: services });

// Expo Go has the system's dialogs and pickers; only a browser needs stand-ins.
const nativeUi: NativeUi =
  Platform.OS === 'web'
    ? { confirm, DateTimePicker, RefreshControl: BrowserRefreshControl }
    : { confirm: systemConfirm, DateTimePicker: SystemDateTimePicker, RefreshControl };

function Preview(): ReactElement {
  return (
    <DeviceThemeProvider>
      <App services={services} nativeUi={nativeUi} />
      <NotificationBanner notifier={platform.notifier} />
      <ConfirmDialog />
    </DeviceThemeProvider>
  );
}

registerRootComponent(Preview);
