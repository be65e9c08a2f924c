import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { parseAlias } from '@shared/domain/circuits/alias';
import {
  assignCircuits,
  retainMatchingSettings,
  updateControlSetting,
  type AssignableRole,
  type CircuitSettings,
  type ControlSetting,
} from '@shared/domain/circuits/circuitSettings';
import type { ControllerState } from '@shared/domain/controllerState';

/** Edits the owner's names, visibility choices and role assignments. None of them is written to the controller. */
export class CircuitSettingsService {
  constructor(private readonly context: ServiceContext) {}

  /** Blank `text` restores the default name. Has no effect when `text` is too long. */
  renameControl(controlId: string, text: string): void {
    const { alias, isTooLong } = parseAlias(text);
    if (!isTooLong) {
      this.updateSettings((settings) =>
        updateControlSetting(settings, controlId, { alias: alias ?? undefined }),
      );
    }
  }

  setVisibility(controlId: string, visibility: Omit<ControlSetting, 'alias'>): void {
    this.updateSettings((settings) => updateControlSetting(settings, controlId, visibility));
  }

  /** `circuitIds` null restores automatic detection; an empty array hides the control. */
  assignCircuits(role: AssignableRole, circuitIds: number[] | null): void {
    this.updateSettings((settings) => assignCircuits(settings, role, circuitIds));
  }

  private updateSettings(update: (settings: CircuitSettings) => CircuitSettings): void {
    const store = this.context.stores.circuitSettings;
    replaceIfChanged(store, update(store.getState()));
  }

  /** The stored adapter id reveals an adapter change, even when the app was closed before this state arrived. */
  recordCircuits(state: ControllerState): void {
    const { config, knownCircuits } = this.context.stores;
    const adapterId = config.getState().config?.adapter?.adapterId ?? null;
    const circuits = state.circuits.map(({ controllerId, controllerName }) => ({
      controllerId,
      controllerName,
    }));
    const previous = knownCircuits.getState();
    if (previous.adapterId !== null && previous.adapterId !== adapterId) {
      this.updateSettings((settings) => retainMatchingSettings(settings, previous.circuits, circuits));
    }
    replaceIfChanged(knownCircuits, { adapterId, circuits });
  }
}
