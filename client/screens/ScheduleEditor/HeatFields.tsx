import { Banner } from '@/components/Banner';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { TemperatureRow } from '@/components/TemperatureRow';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { getHeatModeName } from '@/lib/displayNames';
import type { Body, ControllerState, HeatMode } from '@shared/domain/controllerState';
import { hasTargetWithoutHeat } from '@shared/domain/schedules/scheduleHeat';
import { clampTarget, getTargetLimits } from '@shared/domain/target';
import { convertForDisplay } from '@shared/domain/temperature';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from './FieldError';
import type { ScheduleFormValues } from './scheduleForm';

interface HeatFieldsProps {
  body: Body;
  state: ControllerState;
  isDisabled: boolean;
}

export function HeatFields({ body, state, isDisabled }: HeatFieldsProps): ReactElement {
  const t = useTranslate();
  const formatTemperature = useTemperatureFormatter();
  const runsHeatOnController = useAdapterCapability('runsScheduleHeatOnController');
  const { field: modeField } = useController<ScheduleFormValues, 'heatMode'>({ name: 'heatMode' });
  const { field: setpointField } = useController<ScheduleFormValues, 'heatSetpoint'>({
    name: 'heatSetpoint',
  });
  const unit = state.controllerUnits;
  const { minTarget, maxTarget } = getTargetLimits(body, unit);
  const setpoint = setpointField.value;
  const targetTemp = setpoint && convertForDisplay(setpoint.targetTemp, setpoint.unit, unit);
  const hasHeat = modeField.value !== null || setpoint !== null;
  // The schedule's own mode stays listed when the equipment no longer offers it.
  const heatModes = [...new Set([...body.supportedHeatModes, ...(modeField.value ? [modeField.value] : [])])];

  const setTarget = (value: number | null): void =>
    setpointField.onChange(value === null ? null : { targetTemp: value, unit });

  return (
    <>
      <SectionLabel title={t('schedules:editor.heat')} />
      <ListGroup>
        <PickerRow<HeatMode | 'unchanged'>
          title={t('schedules:editor.heatMode')}
          options={[
            { value: 'unchanged', label: t('schedules:editor.unchanged') },
            ...heatModes.map((mode) => ({ value: mode, label: getHeatModeName(mode, state.hasHeatPump, t) })),
          ]}
          value={modeField.value ?? 'unchanged'}
          onChange={(mode) => modeField.onChange(mode === 'unchanged' ? null : mode)}
          isDisabled={isDisabled}
        />
        <SwitchRow
          title={t('schedules:editor.setTarget')}
          isOn={targetTemp !== null}
          onChange={(isOn) => setTarget(isOn ? clampTarget(body, unit) : null)}
          isDisabled={isDisabled}
        />
        {targetTemp !== null && (
          <TemperatureRow
            title={t('schedules:editor.target')}
            body={body}
            unit={unit}
            targetTemp={targetTemp}
            onChange={setTarget}
            isDisabled={isDisabled}
          />
        )}
      </ListGroup>
      <FieldError name="heatMode" />
      <FieldError
        name="heatSetpoint"
        range={{ min: formatTemperature(minTarget), max: formatTemperature(maxTarget) }}
      />
      {hasTargetWithoutHeat({ heatMode: modeField.value, heatSetpoint: targetTemp }, body) && (
        <Banner
          isAnnounced
          tone="heat"
          icon="alert-circle"
          message={t('schedules:editor.targetWithoutHeat')}
        />
      )}
      {hasHeat && <Footnote>{t('schedules:editor.heatFootnote')}</Footnote>}
      {hasHeat && !runsHeatOnController && (
        <Banner tone="heat" icon="info" message={t('schedules:editor.heatOnAdapter')} />
      )}
    </>
  );
}
