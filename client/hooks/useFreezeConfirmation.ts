import { isProtectingFromFreeze } from '@shared/domain/circuits/control';
import { useConfirm } from './useConfirm';
import type { NamedControl } from './useControls';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

/** Returns a function that resolves with true when `control` may be switched off, asking under freeze protection. */
export function useFreezeConfirmation(): (control: NamedControl) => Promise<boolean> {
  const t = useTranslate();
  const confirm = useConfirm();
  const { stores } = useServices();
  return async (control) => {
    const { state } = stores.stateCache.getState();
    if (!state || !isProtectingFromFreeze(control, state)) {
      return true;
    }
    return confirm({
      title: t('freezeConfirmation.title', { name: control.name }),
      message: t('freezeConfirmation.message'),
      confirmLabel: t('freezeConfirmation.confirm'),
      isDestructive: true,
    });
  };
}
