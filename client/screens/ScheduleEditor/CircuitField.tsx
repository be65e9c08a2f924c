import { ControlIcon } from '@/components/ControlIcon';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { useControls } from '@/hooks/useControls';
import { useTranslate } from '@/hooks/useTranslate';
import { getScheduledCircuitName } from '@/lib/scheduleText';
import { findCircuitControl } from '@shared/domain/circuits/control';
import type { ControllerState } from '@shared/domain/controllerState';
import { getDefaultTimes } from '@shared/domain/schedules/scheduleTimes';
import { listSchedulableCircuitIds } from '@shared/domain/schedules/scheduleValidation';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

interface CircuitFieldProps {
  state: ControllerState;
  isNewSchedule: boolean;
  isDisabled: boolean;
}

export function CircuitField({ state, isNewSchedule, isDisabled }: CircuitFieldProps): ReactElement {
  const t = useTranslate();
  const controls = useControls();
  const { getValues, setValue, clearErrors } = useFormContext<ScheduleFormValues>();
  const { field } = useController<ScheduleFormValues, 'circuitId'>({ name: 'circuitId' });
  const control = field.value === null ? undefined : findCircuitControl(controls, field.value);
  const groups = controls.filter(
    ({ circuitIds }) => circuitIds.length > 1 && (field.value === null || circuitIds.includes(field.value)),
  );
  const getName = (circuitId: number): string => getScheduledCircuitName(circuitId, controls, t);

  const hasDefaultTimes = (): boolean => {
    const { startMinute, endMinute } = getDefaultTimes(control, state);
    return isNewSchedule && getValues('startMinute') === startMinute && getValues('endMinute') === endMinute;
  };
  const selectCircuit = (circuitId: number): void => {
    if (hasDefaultTimes()) {
      const { startMinute, endMinute } = getDefaultTimes(findCircuitControl(controls, circuitId), state);
      setValue('startMinute', startMinute);
      setValue('endMinute', endMinute);
    }
    // A spa's target must not carry over to the pool.
    setValue('heatMode', null);
    setValue('heatSetpoint', null);
    clearErrors(['heatMode', 'heatSetpoint']);
    field.onChange(circuitId);
  };

  return (
    <>
      <ListGroup>
        <PickerRow
          title={t('schedules:editor.circuit')}
          leading={<ControlIcon category={control?.category ?? 'generic'} isActive={control !== undefined} />}
          options={listSchedulableCircuitIds(controls).map((value) => ({ value, label: getName(value) }))}
          value={control ? field.value : null}
          placeholder={t('schedules:editor.chooseCircuit')}
          onChange={selectCircuit}
          isDisabled={isDisabled}
        />
      </ListGroup>
      <FieldError name="circuitId" />
      {groups.map(({ controlId, name, circuitIds }) => (
        <Footnote key={controlId}>
          {t('schedules:editor.group', { name, circuitNames: circuitIds.map(getName).join(', ') })}
        </Footnote>
      ))}
    </>
  );
}
