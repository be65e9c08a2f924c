import type { NetworkMonitor, NetworkType } from '@/services/Platform';
import { EventEmitter } from 'eventemitter3';
import type { PreviewSettings } from './previewSettings';

export type NetworkName = PreviewSettings['network'];

interface NetworkProfile {
  type: NetworkType;
  ipAddress: string | null;
  reachesHome: boolean;
}

/** The subnet of the simulated adapters. */
const HOME_SUBNET_PREFIX = '192.168.1.';

const PROFILES: Record<NetworkName, NetworkProfile> = {
  lan: { type: 'lan', ipAddress: `${HOME_SUBNET_PREFIX}23`, reachesHome: true },
  otherLan: { type: 'lan', ipAddress: '10.0.0.8', reachesHome: false },
  cellular: { type: 'cellular', ipAddress: null, reachesHome: false },
  none: { type: 'none', ipAddress: null, reachesHome: false },
  // A VPN to the home network.
  unknown: { type: 'unknown', ipAddress: null, reachesHome: true },
};

/** The network that the preview's device is on, which decides the hosts that it reaches. */
export class PreviewNetwork implements NetworkMonitor {
  private readonly events = new EventEmitter<{ change: [NetworkType] }>();
  private profile: NetworkProfile;

  constructor(name: NetworkName) {
    this.profile = PROFILES[name];
  }

  joinNetwork(name: NetworkName): void {
    this.profile = PROFILES[name];
    this.events.emit('change', this.profile.type);
  }

  canReach(host: string): boolean {
    return host.startsWith(HOME_SUBNET_PREFIX) ? this.profile.reachesHome : this.profile.type !== 'none';
  }

  /** Broadcasts and DNS-SD do not pass through a VPN. */
  isOnHomeSubnet(): boolean {
    return this.profile === PROFILES.lan;
  }

  async getType(): Promise<NetworkType> {
    return this.profile.type;
  }

  async getIpAddress(): Promise<string | null> {
    return this.profile.ipAddress;
  }

  subscribe(listener: (networkType: NetworkType) => void): () => void {
    this.events.on('change', listener);
    return () => void this.events.off('change', listener);
  }
}
