import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { parseAlias } from '@shared/domain/circuits/alias';
import {
  assignCircuits,
  updateControlSetting,
  updateRoleSetting,
  type AssignableRole,
  type CircuitSettings,
  type ControlSetting,
} from '@shared/domain/circuits/circuitSettings';
import { buildControls } from '@shared/domain/circuits/control';
import { separateRoleSettings } from '@shared/domain/circuits/controlRoles';
import { describeInstallation, transferSettings } from '@shared/domain/circuits/transferSettings';
import type { ControllerState } from '@shared/domain/controllerState';

/** Edits the owner's names, visibility choices and role assignments. None of them is written to the controller. */
export class CircuitSettingsService {
  constructor(private readonly context: ServiceContext) {}

  /** Blank `text` restores the default name. Has no effect when `text` is too long. */
  renameControl(controlId: string, text: string): void {
    const { alias, isTooLong } = parseAlias(text);
    if (!isTooLong) {
      this.updateControl(controlId, { alias: alias ?? undefined });
    }
  }

  setVisibility(controlId: string, visibility: Omit<ControlSetting, 'alias'>): void {
    this.updateControl(controlId, visibility);
  }

  /** `circuitIds` null restores automatic detection; an empty array hides the control. */
  assignCircuits(role: AssignableRole, circuitIds: number[] | null): void {
    this.editSettings((settings) => assignCircuits(settings, role, circuitIds));
  }

  /** The stored adapter id reveals an adapter change, even when the app was closed before this state arrived. */
  recordCircuits(state: ControllerState): void {
    const { knownCircuits } = this.context.stores;
    const { config } = this.context.stores.config.getState();
    const adapterId = config?.adapter?.adapterId ?? null;
    const host = config?.adapter?.capabilities.hasPermanentId === false ? config.localHost : null;
    const installation = describeInstallation(state, host);
    const previous = knownCircuits.getState();
    if (previous.adapterId !== null && previous.adapterId !== adapterId) {
      this.updateSettings((settings) => transferSettings(settings, previous, installation));
    }
    this.updateSettings((settings) => separateRoleSettings(settings, state));
    replaceIfChanged(knownCircuits, { adapterId, ...installation });
  }

  /** A main control's setting belongs to its role, and so outlives a change of its circuits. */
  private updateControl(controlId: string, changes: ControlSetting): void {
    this.editSettings((settings, state) => {
      const role = buildControls(state, settings).find((control) => control.controlId === controlId)?.role;
      return role
        ? updateRoleSetting(settings, role, changes)
        : updateControlSetting(settings, controlId, changes);
    });
  }

  /** Has no effect before the first state, when there is no control to edit. */
  private editSettings(edit: (settings: CircuitSettings, state: ControllerState) => CircuitSettings): void {
    const { state } = this.context.stores.stateCache.getState();
    if (state) {
      this.updateSettings((settings) => edit(separateRoleSettings(settings, state), state));
    }
  }

  private updateSettings(update: (settings: CircuitSettings) => CircuitSettings): void {
    const store = this.context.stores.circuitSettings;
    replaceIfChanged(store, update(store.getState()));
  }
}
