import { ListRow } from '@/components/ListRow';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useControls } from '@/hooks/useControls';
import { usePendingWrite } from '@/hooks/usePendingWrite';
import { useTranslate } from '@/hooks/useTranslate';
import { getScheduledCircuitName } from '@/lib/scheduleText';
import { isCircuitPreset, type CircuitPreset, type PumpPreset } from '@shared/domain/equipment/pump';
import { getPumpSpeedKey } from '@shared/domain/writes/operationRequest';
import { useState, type ReactElement } from 'react';
import { PresetSheet } from './PresetSheet';
import { useSpeedFormatter } from './useSpeedFormatter';

export function PresetRow({ pumpNumber, preset }: { pumpNumber: number; preset: PumpPreset }): ReactElement {
  const t = useTranslate();
  const controls = useControls();
  const formatSpeed = useSpeedFormatter(preset.unit);
  const canSetPumpSpeeds = useAdapterCapability('canSetPumpSpeeds');
  const pendingWrite = usePendingWrite(getPumpSpeedKey(pumpNumber, preset.presetIndex));
  const pendingValue = pendingWrite?.type === 'setPumpSpeed' ? pendingWrite.change.value : null;
  // The sheet keeps the preset as it was when it opened, so that Save notices a change at the panel.
  const [editedPreset, setEditedPreset] = useState<CircuitPreset | null>(null);
  const getName = ({ circuitId }: CircuitPreset): string => getScheduledCircuitName(circuitId, controls, t);

  const isEditable = canSetPumpSpeeds && isCircuitPreset(preset) && pendingValue === null;
  return (
    <>
      <ListRow
        title={
          isCircuitPreset(preset) ? getName(preset) : t(`equipment:preset.conditions.${preset.condition}`)
        }
        titleVariant="body"
        subtitle={pendingValue === null ? undefined : t('equipment:sending')}
        value={formatSpeed(pendingValue ?? preset.value)}
        onPress={isEditable ? () => setEditedPreset(preset) : undefined}
      />
      {editedPreset ? (
        <PresetSheet
          name={getName(editedPreset)}
          pumpNumber={pumpNumber}
          preset={editedPreset}
          onClose={() => setEditedPreset(null)}
        />
      ) : null}
    </>
  );
}
