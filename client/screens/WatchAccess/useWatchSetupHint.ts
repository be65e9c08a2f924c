import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useStore } from 'zustand';

/** Returns what the owner must do before a watch can use a link, or null. */
export function useWatchSetupHint(): string | null {
  const t = useTranslate();
  const { isPaired, isAppInstalled } = useStore(useServices().stores.watchPairing);
  if (!isPaired) {
    return t('watchAccess:watch.notPaired');
  }
  return isAppInstalled ? null : t('watchAccess:watch.notInstalled');
}
