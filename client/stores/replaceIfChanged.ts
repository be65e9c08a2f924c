import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';

/** An equal `state` notifies no subscriber, so it causes neither a render nor a storage write. */
export function replaceIfChanged<State>(store: StoreApi<State>, state: State): void {
  if (!isEqual(store.getState(), state)) {
    store.setState(state, true);
  }
}
