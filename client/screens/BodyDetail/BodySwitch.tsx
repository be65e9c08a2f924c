import { Banner } from '@/components/Banner';
import { ControlIcon } from '@/components/ControlIcon';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import type { NamedControl } from '@/hooks/useControls';
import { useControlSwitch } from '@/hooks/useControlSwitch';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';

/** The switch of the circuit that circulates a body. Spa Mode says that the spa needs it to heat. */
export function BodySwitch({ control }: { control: NamedControl }): ReactElement {
  const t = useTranslate();
  const { isOn, isPending, isDisabled, statusText, toggle } = useControlSwitch(control);
  const hint =
    control.customName === null
      ? t('dashboard:detail.spaModeHint')
      : t('dashboard:detail.circuitHint', { name: control.name });
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={control.name}
          subtitle={statusText}
          leading={<ControlIcon category={control.category} isActive={isOn && !isDisabled} />}
          isOn={isOn}
          isPending={isPending}
          isDisabled={isDisabled}
          onChange={toggle}
        />
      </ListGroup>
      {control.role === 'spaMode' && !isOn ? <Banner tone="heat" icon="info" message={hint} /> : null}
    </>
  );
}
