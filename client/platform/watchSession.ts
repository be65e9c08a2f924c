import type { WatchSession } from '@/services/watch/WatchSession';
import { Platform } from 'react-native';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

/** WatchConnectivity accepts only property-list values, which exclude null, so a payload is a JSON string. */
type Payload = { json: unknown };

const connectivitySession: WatchSession = {
  subscribeToPairing(listener) {
    const reportPairing = async (): Promise<void> => {
      const [isPaired, isAppInstalled] = await Promise.all([getIsPaired(), getIsWatchAppInstalled()]);
      listener({ isPaired, isAppInstalled });
    };
    // The library has no event for a completed activation, before which both values are false.
    const unsubscribers = [
      watchEvents.addListener('paired', () => void reportPairing()),
      watchEvents.addListener('installed', () => void reportPairing()),
      watchEvents.addListener('reachability', () => void reportPairing()),
    ];
    void reportPairing();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
  subscribeToRequests: (handler) =>
    watchEvents.addListener<Payload, Payload>('message', (message, sendReply) => {
      if (sendReply) {
        void handler(message.json).then((json) => sendReply({ json }));
      }
    }),
  updateContext: (json) => updateApplicationContext({ json }),
};

export const watchSession: WatchSession | null =
  Platform.OS === 'ios' && !Platform.isPad ? connectivitySession : null;
