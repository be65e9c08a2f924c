import { ControlIcon } from '@/components/ControlIcon';
import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { useControls } from '@/hooks/useControls';
import { useTranslate } from '@/hooks/useTranslate';
import { getScheduledCircuitName } from '@/lib/scheduleText';
import { findCircuitControl } from '@shared/domain/circuits/control';
import { listSchedulableCircuitIds } from '@shared/domain/schedules/scheduleValidation';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

export function CircuitField({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const t = useTranslate();
  const controls = useControls();
  const { setValue, clearErrors } = useFormContext<ScheduleFormValues>();
  const { field } = useController<ScheduleFormValues, 'circuitId'>({ name: 'circuitId' });
  const control = field.value === null ? undefined : findCircuitControl(controls, field.value);
  const selectCircuit = (circuitId: number): void => {
    if (circuitId !== field.value) {
      // A spa's target must not carry over to the pool.
      setValue('heatMode', null);
      setValue('heatSetpoint', null);
      clearErrors(['heatMode', 'heatSetpoint']);
      field.onChange(circuitId);
    }
  };

  return (
    <>
      <ListGroup>
        <PickerRow
          title={t('schedules:editor.circuit')}
          leading={<ControlIcon category={control?.category ?? 'generic'} isActive={control !== undefined} />}
          options={listSchedulableCircuitIds(controls).map((circuitId) => ({
            value: circuitId,
            label: getScheduledCircuitName(circuitId, controls, t),
          }))}
          value={control ? field.value : null}
          placeholder={t('schedules:editor.chooseCircuit')}
          onChange={selectCircuit}
          isDisabled={isDisabled}
        />
      </ListGroup>
      <FieldError name="circuitId" />
    </>
  );
}
