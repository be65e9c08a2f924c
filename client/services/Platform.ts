import type { ConnectTcp, Endpoint, OpenUdpSocket } from '@shared/controller/transport';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import type { AxiosInstance } from 'axios';
import type { Notifier } from './notifications/Notifier';
import type { WatchSession } from './watch/WatchSession';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** 'lan' is Wi-Fi or Ethernet. 'unknown' includes a VPN. */
export type NetworkType = 'lan' | 'cellular' | 'none' | 'unknown';

export interface NetworkMonitor {
  getType(): Promise<NetworkType>;
  /** Returns the device's IPv4 address, or null when it has none. */
  getIpAddress(): Promise<string | null>;
  /** Calls `listener` when the device moves to another network, but not for repeated reports of the same one. */
  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** The iOS 'inactive' state (a system dialog, the app switcher) counts as foreground. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type LocalNetworkPermission = 'granted' | 'denied' | 'unknown';

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  /** IANA name. */
  timeZone: string;
  /** Null when the device does not say; the locale then decides. */
  uses24HourClock: boolean | null;
  /** 1 is Sunday and 7 is Saturday; null when the device does not say. */
  firstWeekday: number | null;
  /** ISO 4217; null when the device does not say. */
  currencyCode: string | null;
}

/** Everything that differs between the phone, the preview and the tests, apart from native views. */
export interface Platform {
  connectTcp: ConnectTcp;
  /** The ScreenLogic remote access dispatcher. */
  dispatcher: Endpoint;
  /** Sends requests to an HTTP adapter and to the Warmside server. */
  http: AxiosInstance;
  openUdpSocket: OpenUdpSocket;
  /** Browses DNS-SD for HTTP adapters until `signal` aborts. */
  browseHttpAdapters(onFound: (adapter: DiscoveredAdapter) => void, signal: AbortSignal): void;
  /** Waits while the system prompt is open, and may take 5 s to report a denial. */
  checkLocalNetworkPermission(): Promise<LocalNetworkPermission>;
  storage: KeyValueStorage;
  /** The keychain. */
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  getDeviceLocale(): DeviceLocale;
  createUuid(): string;
  notifier: Notifier;
  /** Null where no Apple Watch can be paired (Android, iPad). */
  watchSession: WatchSession | null;
  serverUrl: string;
}
