import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ControlIcon } from '@/components/ControlIcon';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { useControllerState } from '@/hooks/useControllerState';
import type { NamedControl } from '@/hooks/useControls';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { playToggleHaptic } from '@/lib/haptics';
import { useState, type ReactElement } from 'react';

interface SwitchOffSheetProps {
  controls: NamedControl[];
  onClose(): void;
}

/** Confirms "Turn off" for `controls`, each of which can be left on. */
export function SwitchOffSheet({ controls, onClose }: SwitchOffSheetProps): ReactElement {
  const t = useTranslate();
  const { spaSequence } = useServices();
  const isFreezeProtectionOn = useControllerState()?.isFreezeProtectionOn;
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const checkedControls = controls.filter(({ controlId }) => !uncheckedIds.includes(controlId));

  const toggleControl = (controlId: string): void =>
    setUncheckedIds((ids) =>
      ids.includes(controlId) ? ids.filter((id) => id !== controlId) : [...ids, controlId],
    );
  const switchOff = (): void => {
    playToggleHaptic();
    void spaSequence.switchOffCircuits(checkedControls.flatMap(({ circuitIds }) => circuitIds));
    onClose();
  };
  return (
    <BottomSheet isVisible title={t('dashboard:switchOff.title')} onClose={onClose}>
      <ListGroup>
        {controls.map((control) => (
          <CheckboxRow
            key={control.controlId}
            title={control.name}
            leading={<ControlIcon category={control.category} isSolid />}
            isChecked={checkedControls.includes(control)}
            onToggle={() => toggleControl(control.controlId)}
          />
        ))}
      </ListGroup>
      <Footnote>
        {t(isFreezeProtectionOn ? 'dashboard:switchOff.freezeNote' : 'dashboard:switchOff.note')}
      </Footnote>
      <Button
        title={t('dashboard:switchOff.confirm')}
        icon="power"
        isDisabled={checkedControls.length === 0}
        onPress={switchOff}
      />
    </BottomSheet>
  );
}
