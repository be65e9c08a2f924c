import type { NetworkMonitor, NetworkType } from '@/services/Platform';
import { requireNativeModule } from 'expo';
import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { Platform } from 'react-native';

/** Implemented in modules/lan-addresses. */
interface LanAddressesModule {
  listAddresses(): Promise<string[]>;
}

/** The unspecified address of a device without Wi-Fi, and the link-local address of a cable to a computer. */
const UNROUTABLE_ADDRESS_PATTERN = /^(0\.0\.0\.0$|169\.254\.)/;

function toNetworkType({ type }: NetworkState): NetworkType {
  switch (type) {
    case NetworkStateType.WIFI:
    case NetworkStateType.ETHERNET:
      return 'lan';
    case NetworkStateType.CELLULAR:
      return 'cellular';
    case NetworkStateType.NONE:
      return 'none';
    default:
      return 'unknown';
  }
}

async function getType(): Promise<NetworkType> {
  return toNetworkType(await getNetworkStateAsync());
}

/** On iOS expo-network reports only the last interface, which need not be the Wi-Fi one. */
async function listIpAddresses(): Promise<string[]> {
  return Platform.OS === 'ios'
    ? requireNativeModule<LanAddressesModule>('LanAddresses').listAddresses()
    : [await getIpAddressAsync()];
}

async function getIpAddress(): Promise<string | null> {
  const addresses = await listIpAddresses().catch(() => []);
  return addresses.find((address) => !UNROUTABLE_ADDRESS_PATTERN.test(address)) ?? null;
}

/** The network's name needs the location permission, so the device's address tells two Wi-Fi networks apart. */
async function getNetworkKey(networkType: NetworkType): Promise<string> {
  return networkType === 'lan' ? `lan:${await getIpAddress()}` : networkType;
}

export const network: NetworkMonitor = {
  getType,
  getIpAddress,
  /** iOS reports the current network on subscription, and Android reports every change of signal strength. */
  subscribe(listener) {
    let latestKey = getType().then(getNetworkKey);
    const subscription = addNetworkStateListener((state) => {
      const networkType = toNetworkType(state);
      // Chaining on latestKey keeps the reports in order.
      latestKey = latestKey.then(async (previousKey) => {
        const key = await getNetworkKey(networkType);
        if (key !== previousKey) {
          listener(networkType);
        }
        return key;
      });
    });
    return () => subscription.remove();
  },
};
