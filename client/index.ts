import AsyncStorage from '@react-native-async-storage/async-storage';
import { SCREENLOGIC_DISPATCHER } from '@shared/controller/screenlogic/openScreenLogic';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { RefreshControl } from 'react-native';
import { App } from './App';
import type { NativeUi } from './context/NativeUi';
import { appState } from './platform/appState';
import { confirm } from './platform/confirm';
import { DateTimePicker } from './platform/DateTimePicker';
import { getDeviceLocale } from './platform/deviceLocale';
import { network } from './platform/network';
import { createNotifier } from './platform/notifier';
import { secureStorage } from './platform/secureStorage';
import { connectTcp } from './platform/tcp';
import { openUdpSocket } from './platform/udp';
import { watchSession } from './platform/watchSession';
import { browseHttpAdapters, checkLocalNetworkPermission } from './platform/zeroconf';
import { createServices } from './services/createServices';

// Created outside React, because the watch can launch the app in the background.
const services = createServices({
  connectTcp,
  dispatcher: SCREENLOGIC_DISPATCHER,
  http: axios.create(),
  openUdpSocket,
  browseHttpAdapters,
  checkLocalNetworkPermission,
  storage: AsyncStorage,
  secureStorage,
  network,
  appState,
  getDeviceLocale,
  createUuid: randomUUID,
  notifier: createNotifier(),
  watchSession,
  // app.config.ts requires an https:// URL in a release build.
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
});

const nativeUi: NativeUi = { confirm, DateTimePicker, RefreshControl };

registerRootComponent(() => createElement(App, { services, nativeUi }));
