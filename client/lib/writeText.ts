import { findCircuitControl, type Control } from '@shared/domain/circuits/control';
import type { Command } from '@shared/domain/command';
import { findBody, type ControllerState } from '@shared/domain/controllerState';
import type { Write } from '@shared/domain/writes/write';
import { getBodyName, getControlName, getHeatModeName } from './displayNames';
import type { Translate } from './i18n';

export interface WriteTextContext {
  state: ControllerState;
  controls: Control[];
  t: Translate;
  formatTemperature(controllerTemp: number): string;
}

export interface WriteTexts {
  /** What the write changes, such as "Spa heat". */
  name: string;
  /** Read to a screen reader; a schedule's is shown too. */
  confirmed: string;
  /** What the controller holds instead. Absent when `context.state` does not show another value. */
  unchanged?: string;
  /** Replaces the title "Change not sent". */
  failureTitle?: string;
  /** Replaces the report of an unknown outcome. */
  unknown?: { title: string; message: string };
}

export function describeWrite(write: Write, context: WriteTextContext): WriteTexts {
  const { t } = context;
  switch (write.type) {
    case 'setCircuit':
      return describeSwitch(write, context);
    case 'setTarget':
    case 'setHeatMode':
      return describeHeatCommand(write, context);
    case 'cancelDelays':
      return {
        name: t('writes:delays.name'),
        confirmed: t('writes:delays.confirmed'),
        unchanged: t('writes:delays.unchanged'),
        failureTitle: t('writes:delays.failed'),
      };
    case 'startLightShow': {
      const name = t(`lights:names.${write.lightShow}`);
      return {
        name,
        confirmed: t('lights:sent', { name }),
        failureTitle: t('lights:failed'),
        unknown: { title: t('errors:notConfirmed'), message: t('lights:unknown', { name }) },
      };
    }
    case 'setEggTimer': {
      const name = getCircuitName(write.circuitId, context);
      return {
        name: t('writes:eggTimer.name', { name }),
        confirmed: t('writes:eggTimer.confirmed', { name }),
        unchanged: t('writes:eggTimer.unchanged', { name }),
      };
    }
    case 'setChlorinator':
      return {
        name: t('equipment:chlorinator.name'),
        confirmed: t('equipment:chlorinator.confirmed'),
        unchanged: t('equipment:chlorinator.unchanged'),
      };
    case 'setPumpSpeed': {
      const name = getCircuitName(write.change.preset.circuitId, context);
      return {
        name: t('equipment:preset.name', { name }),
        confirmed: t('equipment:preset.confirmed', { name }),
        unchanged: t('equipment:preset.unchanged', { name }),
      };
    }
    case 'setClock':
      return {
        name: t('routes.Clock'),
        confirmed: t('clock:manual.success'),
        unchanged: t('writes:clock.unchanged'),
        failureTitle: t('writes:clock.failed'),
      };
    case 'createSchedule':
      return {
        ...describeScheduleWrite('save', write.definition.circuitId, context),
        unknown: { title: t('writes:schedule.pendingTitle'), message: t('writes:schedule.pendingMessage') },
      };
    case 'updateSchedule':
      return describeScheduleWrite('save', write.definition.circuitId, context);
    case 'deleteSchedule':
      return describeScheduleWrite('delete', write.record.circuitId, context);
  }
}

function getCircuitName(circuitId: number, { controls, t }: WriteTextContext): string {
  const control = findCircuitControl(controls, circuitId);
  return control ? getControlName(control, t) : t('schedules:unknownCircuit', { circuitId });
}

function describeSwitch(
  { circuitId, isOn }: Extract<Command, { type: 'setCircuit' }>,
  context: WriteTextContext,
): WriteTexts {
  const { controls, t } = context;
  const name = getCircuitName(circuitId, context);
  const isUnchanged = findCircuitControl(controls, circuitId)?.isOn === !isOn;
  return {
    name,
    confirmed: t(isOn ? 'writes:circuit.on' : 'writes:circuit.off', { name }),
    unchanged: isUnchanged
      ? t(isOn ? 'writes:circuit.stillOff' : 'writes:circuit.stillOn', { name })
      : undefined,
  };
}

function describeHeatCommand(
  command: Exclude<Command, { type: 'setCircuit' }>,
  { state, controls, t, formatTemperature }: WriteTextContext,
): WriteTexts {
  const body = findBody(state, command.body);
  const name = body ? getBodyName(body, state, controls, t) : t(`bodies.${command.body}`);
  if (command.type === 'setTarget') {
    const reportedTemp = body?.targetTemp ?? null;
    return {
      name: t('writes:target.name', { name }),
      confirmed: t('writes:target.confirmed', { name, temperature: formatTemperature(command.targetTemp) }),
      unchanged:
        reportedTemp === null
          ? undefined
          : t('writes:target.unchanged', { name, temperature: formatTemperature(reportedTemp) }),
    };
  }
  const unchangedKey = command.heatMode === 'off' ? 'writes:heatMode.stillOn' : 'writes:heatMode.unchanged';
  return {
    name: t('writes:heatMode.name', { name }),
    confirmed: t('writes:heatMode.confirmed', {
      name,
      mode: getHeatModeName(command.heatMode, state.hasHeatPump, t),
    }),
    unchanged: body?.heatMode
      ? t(unchangedKey, { name, mode: getHeatModeName(body.heatMode, state.hasHeatPump, t) })
      : undefined,
  };
}

function describeScheduleWrite(
  action: 'save' | 'delete',
  circuitId: number,
  context: WriteTextContext,
): WriteTexts {
  const { t } = context;
  const name = getCircuitName(circuitId, context);
  return {
    name: t('writes:schedule.name', { name }),
    confirmed: t(`schedules:${action}.success`),
    unchanged: t(`writes:schedule.${action}Missing`, { name }),
    failureTitle: t(`schedules:${action}.failure`),
  };
}
