import { NativeUiContext, type NativeUi } from '@/context/NativeUi';
import { use } from 'react';

export function useNativeUi(): NativeUi {
  const nativeUi = use(NativeUiContext);
  if (!nativeUi) {
    throw new Error('useNativeUi was called outside NativeUiContext');
  }
  return nativeUi;
}
