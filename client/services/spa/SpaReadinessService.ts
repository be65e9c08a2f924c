import type { ServiceContext } from '@/services/ServiceContext';
import { subscribeToObservations } from '@/services/subscribeToObservations';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { createSpaHistoryStore, type SpaHistoryStore } from '@/stores/spaStore';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { EMPTY_SPA_HISTORY, recordSpaObservation } from '@shared/domain/spa/spaHistory';
import { getSpaReadiness, type SpaReadiness } from '@shared/domain/spa/spaReadiness';
import { createStore } from 'zustand/vanilla';

/** Learns how fast the spa heats, and says when it will be ready. */
export class SpaReadinessService {
  /** `readiness` is that of the latest live state, and null before the first. */
  readonly store = createStore<{ readiness: SpaReadiness | null }>(() => ({ readiness: null }));
  readonly historyStore: SpaHistoryStore;

  constructor(context: ServiceContext, controller: Pick<ControllerConnection, 'events'>) {
    this.historyStore = createSpaHistoryStore(context.persistence);
    subscribeToObservations(context, controller, (observation) => {
      const history = recordSpaObservation(this.historyStore.getState(), observation);
      replaceIfChanged(this.historyStore, history);
      replaceIfChanged(this.store, {
        readiness: getSpaReadiness(history.session, observation.state, observation.now),
      });
    });
    context.hooks.forget.add(() => this.store.setState({ readiness: null }));
    context.hooks.adapterChange.add(() => {
      replaceIfChanged(this.historyStore, EMPTY_SPA_HISTORY);
      this.store.setState({ readiness: null });
    });
  }
}
