import { useStore } from 'zustand';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

/** Says what an unfinished create may have left on the controller. Null without one. */
export function usePendingCreateWarning(): string | null {
  const t = useTranslate();
  const { stores } = useServices();
  const hasPendingCreate = useStore(stores.scheduleRecovery, ({ pendingCreate }) => pendingCreate !== null);
  // njsPC fills the slot in the request that adds it.
  const isAddedWhole = useStore(stores.config, ({ config }) => config?.adapter?.adapterType === 'njspc');
  return hasPendingCreate ? t(`schedules:recovery.${isAddedWhole ? 'mayHoldNew' : 'mayHoldDefault'}`) : null;
}
