import type { NetworkMonitor, NetworkType } from '@/services/Platform';
import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

/** What expo-network reports for a device without a Wi-Fi or Ethernet address. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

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

async function getIpAddress(): Promise<string | null> {
  const address = await getIpAddressAsync().catch(() => UNSPECIFIED_ADDRESS);
  return address === UNSPECIFIED_ADDRESS ? null : address;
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
