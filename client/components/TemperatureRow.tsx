import { ListRow } from './ListRow';
import { Stepper } from './Stepper';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import type { Body } from '@shared/domain/controllerState';
import { stepTarget } from '@shared/domain/target';
import type { TemperatureUnit } from '@shared/domain/temperature';
import type { ReactElement } from 'react';

interface TemperatureRowProps {
  title: string;
  body: Body;
  /** The controller's unit, in which `targetTemp` is. */
  unit: TemperatureUnit;
  targetTemp: number;
  onChange(targetTemp: number): void;
  isDisabled?: boolean;
}

/** Steps a form's target within the limits of `body`. It writes nothing. */
export function TemperatureRow({
  title,
  body,
  unit,
  targetTemp,
  onChange,
  isDisabled = false,
}: TemperatureRowProps): ReactElement {
  const formatTemperature = useTemperatureFormatter();
  const displayUnit = useDisplayUnit(unit);
  const getSteppedTarget = (direction: 1 | -1): number | null =>
    stepTarget({ ...body, targetTemp }, direction, unit, displayUnit);
  return (
    <ListRow
      title={title}
      detail={
        <Stepper
          label={title}
          valueText={formatTemperature(targetTemp)}
          onStep={(direction) => onChange(getSteppedTarget(direction) ?? targetTemp)}
          canDecrease={!isDisabled && getSteppedTarget(-1) !== null}
          canIncrease={!isDisabled && getSteppedTarget(1) !== null}
        />
      }
    />
  );
}
