import type { ServiceContext } from '@/services/ServiceContext';
import { subscribeToObservations } from '@/services/subscribeToObservations';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { recordCircuitStarts, type CircuitStarts } from '@shared/domain/circuits/circuitStarts';
import { createStore } from 'zustand/vanilla';

/** Records when circuits start, which their egg timers count from. A start does not outlive a gap, so none is stored. */
export class CircuitStartTracker {
  readonly store = createStore<CircuitStarts>(() => ({}));

  constructor(context: ServiceContext, controller: Pick<ControllerConnection, 'events'>) {
    subscribeToObservations(context, controller, (observation) =>
      replaceIfChanged(this.store, recordCircuitStarts(this.store.getState(), observation)),
    );
  }
}
