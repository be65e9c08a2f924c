import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { useCanControl } from '@/hooks/useConnection';
import type { NamedControl } from '@/hooks/useControls';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { listSwitchOffControls } from '@shared/domain/circuits/switchOff';
import type { ControllerState } from '@shared/domain/controllerState';
import { listRunnableSchedules } from '@shared/domain/schedules/scheduleSlots';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SwitchOffSheet } from './SwitchOffSheet';

interface ControlsHeaderProps {
  state: ControllerState;
  /** Includes those that the Dashboard hides. */
  controls: NamedControl[];
  controllerMs: number;
}

/** The title of the controls, with "Turn off 4" while something is on that it would switch off. */
export function ControlsHeader({ state, controls, controllerMs }: ControlsHeaderProps): ReactElement {
  const t = useTranslate();
  const canControl = useCanControl();
  const { list } = useStore(useServices().stores.schedules);
  const schedules = list && listRunnableSchedules(list);
  const switchOffControls = listSwitchOffControls(controls, { state, schedules, controllerMs });
  return (
    <SectionLabel
      title={t('dashboard:sections.controls')}
      action={
        canControl && switchOffControls.length > 0 ? <SwitchOffButton controls={switchOffControls} /> : null
      }
    />
  );
}

function SwitchOffButton({ controls }: { controls: NamedControl[] }): ReactElement {
  const t = useTranslate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <TextButton
        variant="cardTitle"
        title={t('dashboard:switchOff.action', { controlCount: controls.length })}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible ? (
        <SwitchOffSheet controls={controls} onClose={() => setIsSheetVisible(false)} />
      ) : null}
    </>
  );
}
