import type { Stores } from '@/stores/createStores';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { StateObservation } from '@shared/domain/observation';
import { recordSpaObservation } from '@shared/domain/spa/spaHistory';
import { getSpaReadiness } from '@shared/domain/spa/spaReadiness';

/** Learns how fast the spa heats, and says when it will be ready. */
export class SpaReadinessService {
  constructor(private readonly stores: Stores) {}

  handleObservation(observation: StateObservation): void {
    const history = recordSpaObservation(this.stores.spaHistory.getState(), observation);
    replaceIfChanged(this.stores.spaHistory, history);
    replaceIfChanged(this.stores.spaReadiness, {
      readiness: getSpaReadiness(history.session, observation.state, observation.now),
    });
  }
}
