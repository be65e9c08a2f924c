import { findCircuitControl, type Control } from '@shared/domain/circuits/control';
import type { Body, ControllerState, ReportedHeatMode } from '@shared/domain/controllerState';
import type { Translate } from './i18n';

export function getControlName(control: Control, t: Translate): string {
  return control.customName ?? (control.role ? t(`controls.${control.role}`) : control.controllerName);
}

/** With dual setpoints both bodies are the same water, so each takes the name of its circuit. */
export function getBodyName(body: Body, state: ControllerState, controls: Control[], t: Translate): string {
  const control = body.circuitId === null ? undefined : findCircuitControl(controls, body.circuitId);
  return state.hasDualSetpoints && control ? getControlName(control, t) : t(`bodies.${body.kind}`);
}

export function getHeatModeName(
  heatMode: ReportedHeatMode | null,
  hasHeatPump: boolean,
  t: Translate,
): string {
  if (heatMode === null) {
    return t('heatModes.unknown');
  }
  const isSolarMode = heatMode === 'solar' || heatMode === 'solarPreferred';
  return hasHeatPump && isSolarMode ? t(`heatPumpModes.${heatMode}`) : t(`heatModes.${heatMode}`);
}
