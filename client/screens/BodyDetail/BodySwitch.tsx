import { CATEGORY_TONES, ControlIcon } from '@/components/ControlIcon';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import type { NamedControl } from '@/hooks/useControls';
import { useControlSwitch } from '@/hooks/useControlSwitch';
import type { ReactElement } from 'react';

/** The switch of the circuit that circulates a body. */
export function BodySwitch({ control }: { control: NamedControl }): ReactElement {
  const { isOn, isPending, isDisabled, statusText, toggle } = useControlSwitch(control);
  const isRunning = isOn && !isDisabled;
  return (
    <ListGroup>
      <SwitchRow
        title={control.name}
        subtitle={statusText}
        leading={<ControlIcon category={control.category} isActive={isRunning} isSolid={isRunning} />}
        switchTone={CATEGORY_TONES[control.category]}
        isOn={isOn}
        isPending={isPending}
        isDisabled={isDisabled}
        onChange={toggle}
      />
    </ListGroup>
  );
}
