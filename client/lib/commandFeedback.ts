import type { CommandResult } from '@shared/controller/CommandQueue';
import { findCircuitControl, type Control } from '@shared/domain/circuits/control';
import type { Command } from '@shared/domain/command';
import { findBody, type ControllerState } from '@shared/domain/controllerState';
import { getBodyName, getControlName, getHeatModeName } from './displayNames';
import type { Translate } from './i18n';

export type CommandFeedback =
  { type: 'confirmation'; message: string } | { type: 'failure'; title: string; message: string };

export interface FeedbackContext {
  state: ControllerState;
  /** False when `state` may be older than the command's write. */
  isStateCurrent: boolean;
  controls: Control[];
  t: Translate;
  formatTemperature(controllerTemp: number): string;
}

interface CommandTexts {
  name: string;
  confirmed: string;
  /** Null when the controller's value is unknown. */
  unchanged: string | null;
}

/** Returns what to tell the user about a settled command, or null when it needs no message. */
export function getCommandFeedback(
  command: Command,
  result: CommandResult,
  context: FeedbackContext,
): CommandFeedback | null {
  const { t } = context;
  const texts = getCommandTexts(command, context);
  if (result.outcome === 'confirmed') {
    return texts && { type: 'confirmation', message: texts.confirmed };
  }
  const { code } = result.error;
  if (code === 'superseded' || (code === 'cancelled' && result.outcome === 'unconfirmed')) {
    return null;
  }
  if (result.outcome === 'notWritten') {
    const title = texts ? t('command.notSentTo', { name: texts.name }) : t('command.notSent');
    return { type: 'failure', title, message: t(`errors:${code}`) };
  }
  const message = (context.isStateCurrent && texts?.unchanged) || t('command.outcomeUnknown');
  return { type: 'failure', title: t('errors:notConfirmed'), message };
}

/** Returns null when the controller no longer has the command's circuit or body. */
function getCommandTexts(command: Command, context: FeedbackContext): CommandTexts | null {
  const { state, controls, t, formatTemperature } = context;
  if (command.type === 'setCircuit') {
    const control = findCircuitControl(controls, command.circuitId);
    if (!control) {
      return null;
    }
    const name = getControlName(control, t);
    return {
      name,
      confirmed: t(command.isOn ? 'command.circuitOn' : 'command.circuitOff', { name }),
      unchanged:
        control.isOn === null
          ? null
          : t(command.isOn ? 'command.circuitStillOff' : 'command.circuitStillOn', { name }),
    };
  }
  const body = findBody(state, command.body);
  if (!body) {
    return null;
  }
  const name = getBodyName(body, state, controls, t);
  if (command.type === 'setTarget') {
    return {
      name,
      confirmed: t('command.target', { name, temperature: formatTemperature(command.targetTemp) }),
      unchanged:
        body.targetTemp === null
          ? null
          : t('command.targetUnchanged', { name, temperature: formatTemperature(body.targetTemp) }),
    };
  }
  const reportedMode = getHeatModeName(body.heatMode, state.hasHeatPump, t);
  return {
    name,
    confirmed: t('command.heatMode', { name, mode: getHeatModeName(command.heatMode, state.hasHeatPump, t) }),
    unchanged:
      command.heatMode === 'off'
        ? t('command.heatStillOn', { name })
        : t('command.heatModeUnchanged', { name, mode: reportedMode }),
  };
}
