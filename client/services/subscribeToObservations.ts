import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import type { ControllerState } from '@shared/domain/controllerState';
import type { StateObservation } from '@shared/domain/observation';
import type { ServiceContext } from './ServiceContext';

/** Calls `listener` for every live state. After a launch, the previous state is the cached one. */
export function subscribeToObservations(
  { stores, hooks }: ServiceContext,
  controller: Pick<ControllerConnection, 'events'>,
  listener: (observation: StateObservation) => void,
): void {
  let previous: { state: ControllerState | null; fetchedAt: number | null } = {
    state: null,
    fetchedAt: null,
  };
  const discardPrevious = (): void => {
    previous = { state: null, fetchedAt: null };
  };
  hooks.start.add(() => {
    previous = stores.stateCache.getState();
  });
  hooks.adapterChange.add(discardPrevious);
  hooks.forget.add(discardPrevious);
  controller.events.on('snapshot', (snapshot) => {
    if (snapshot.status === 'ready') {
      const now = Date.now();
      const gapMs = now - (previous.fetchedAt ?? -Infinity);
      const previousState = previous.state;
      previous = { state: snapshot, fetchedAt: now };
      listener({ state: snapshot, previousState, now, gapMs });
    }
  });
}
