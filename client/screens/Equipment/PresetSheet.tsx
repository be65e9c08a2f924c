import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Footnote } from '@/components/Footnote';
import { Stepper } from '@/components/Stepper';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { clampPumpSpeed, PUMP_LIMITS, type CircuitPreset } from '@shared/domain/equipment/pump';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpeedFormatter } from './useSpeedFormatter';

const STEPS_PER_JUMP = 10;

interface PresetSheetProps {
  name: string;
  pumpNumber: number;
  preset: CircuitPreset;
  onClose(): void;
}

export function PresetSheet({ name, pumpNumber, preset, onClose }: PresetSheetProps): ReactElement {
  const t = useTranslate();
  const { equipment } = useServices();
  const formatSpeed = useSpeedFormatter(preset.unit);
  const { minimum, maximum, step } = PUMP_LIMITS[preset.unit];
  const [value, setValue] = useState(clampPumpSpeed(preset.value ?? minimum, preset.unit));
  const addToValue = (difference: number): void => setValue(clampPumpSpeed(value + difference, preset.unit));
  const jump = step * STEPS_PER_JUMP;
  const save = (): void => {
    onClose();
    void equipment.setPumpSpeed({ pumpNumber, preset, value });
  };
  return (
    <BottomSheet isVisible title={name} closeLabel={t('actions.cancel')} onClose={onClose}>
      <Card style={styles.card}>
        <Stepper
          label={t(preset.unit === 'rpm' ? 'equipment:pump.speed' : 'equipment:pump.flow')}
          valueText={formatSpeed(value)}
          canDecrease={value > minimum}
          canIncrease={value < maximum}
          onStep={(direction) => addToValue(direction * step)}
        />
        <View style={styles.jumps}>
          <Chip
            title={`−${formatSpeed(jump)}`}
            isDisabled={value === minimum}
            onPress={() => addToValue(-jump)}
          />
          <Chip
            title={`+${formatSpeed(jump)}`}
            isDisabled={value === maximum}
            onPress={() => addToValue(jump)}
          />
        </View>
      </Card>
      <Footnote>
        {t('equipment:preset.explanation', { minimum: formatSpeed(minimum), maximum: formatSpeed(maximum) })}
      </Footnote>
      <Button title={t('actions.save')} isDisabled={value === preset.value} onPress={save} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  jumps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md },
});
