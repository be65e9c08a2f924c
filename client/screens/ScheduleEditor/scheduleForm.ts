import type { ControllerState } from '@shared/domain/controllerState';
import type { ScheduleDefinition } from '@shared/domain/schedules/schedule';
import { DAYTIME_TIMES } from '@shared/domain/schedules/scheduleTimes';
import {
  listScheduleViolations,
  type ScheduleRequest,
  type ScheduleViolation,
} from '@shared/domain/schedules/scheduleValidation';
import { convertForDisplay, type TemperatureUnit } from '@shared/domain/temperature';
import isEqual from 'fast-deep-equal';
import type { FieldErrors, Resolver } from 'react-hook-form';

export interface ScheduleFormValues extends Omit<ScheduleDefinition, 'circuitId' | 'heatSetpoint'> {
  circuitId: number | null;
  /** Carries its unit, because the controller's can change while the form is open. */
  heatSetpoint: { targetTemp: number; unit: TemperatureUnit } | null;
}

/** The `type` of a field error. */
export type FieldErrorCause = ScheduleViolation['cause'] | 'noCircuit';

/** Matches no circuit, so that the other fields are validated before one is chosen. */
const NO_CIRCUIT_ID = -1;

export const NEW_SCHEDULE_VALUES: ScheduleFormValues = {
  circuitId: null,
  days: [],
  ...DAYTIME_TIMES,
  heatMode: null,
  heatSetpoint: null,
};

export function toFormValues(definition: ScheduleDefinition, unit: TemperatureUnit): ScheduleFormValues {
  const { circuitId, days, startMinute, endMinute, heatMode, heatSetpoint } = definition;
  return {
    circuitId,
    days,
    startMinute,
    endMinute,
    heatMode,
    heatSetpoint: heatSetpoint === null ? null : { targetTemp: heatSetpoint, unit },
  };
}

export function toScheduleRequest(values: ScheduleFormValues, unit: TemperatureUnit): ScheduleRequest {
  const { circuitId, heatSetpoint } = values;
  return {
    unit,
    definition: {
      ...values,
      circuitId: circuitId ?? NO_CIRCUIT_ID,
      heatSetpoint: heatSetpoint && convertForDisplay(heatSetpoint.targetTemp, heatSetpoint.unit, unit),
    },
  };
}

/** Returns `newBase` with the fields in which `values` differs from `oldBase`. */
export function rebaseEdits(
  values: ScheduleFormValues,
  oldBase: ScheduleFormValues,
  newBase: ScheduleFormValues,
): ScheduleFormValues {
  const selectValue = <Field extends keyof ScheduleFormValues>(field: Field): ScheduleFormValues[Field] =>
    isEqual(values[field], oldBase[field]) ? newBase[field] : values[field];
  const circuitId = selectValue('circuitId');
  // Heat settings belong to one body, so they never move to another circuit.
  const circuitOwner = circuitId === values.circuitId ? values : newBase;
  const isSameCircuit = values.circuitId === newBase.circuitId;
  return {
    circuitId,
    days: selectValue('days'),
    startMinute: selectValue('startMinute'),
    endMinute: selectValue('endMinute'),
    heatMode: isSameCircuit ? selectValue('heatMode') : circuitOwner.heatMode,
    heatSetpoint: isSameCircuit ? selectValue('heatSetpoint') : circuitOwner.heatSetpoint,
  };
}

/** Applies the rules that ScheduleWriter applies, to the controller state that the form has as its context. */
export const resolveScheduleForm: Resolver<ScheduleFormValues, ControllerState> = (values, state) => {
  const violations = state
    ? listScheduleViolations(toScheduleRequest(values, state.controllerUnits), state)
    : [];
  const errors: FieldErrors<ScheduleFormValues> = {};
  for (const { field, cause } of violations) {
    const type: FieldErrorCause = field === 'circuitId' && values.circuitId === null ? 'noCircuit' : cause;
    errors[field] = { type };
  }
  return violations.length === 0 ? { values, errors: {} } : { values: {}, errors };
};
