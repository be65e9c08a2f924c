import type { ConfirmOptions } from '@/context/NativeUi';
import { useNativeUi } from './useNativeUi';
import { useTranslate } from './useTranslate';

type Confirm = (options: Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string }) => Promise<boolean>;

/** Returns the confirmation dialog, whose `cancelLabel` defaults to "Cancel". */
export function useConfirm(): Confirm {
  const nativeUi = useNativeUi();
  const t = useTranslate();
  return (options) => nativeUi.confirm({ cancelLabel: t('actions.cancel'), ...options });
}
