import type { Unsubscribe } from '@/services/Platform';
import type { StoreApi } from 'zustand/vanilla';

/** Keeps `listener` subscribed while `condition` holds true, and calls it once each time that begins again. */
export function subscribeWhile(
  condition: StoreApi<boolean>,
  subscribe: (listener: () => void) => Unsubscribe,
  listener: () => void,
): Unsubscribe {
  let unsubscribe = condition.getState() ? subscribe(listener) : null;
  const unsubscribeFromCondition = condition.subscribe((isTrue) => {
    unsubscribe?.();
    unsubscribe = isTrue ? subscribe(listener) : null;
    if (isTrue) {
      listener();
    }
  });
  return () => {
    unsubscribeFromCondition();
    unsubscribe?.();
  };
}
