import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ListGroup } from '@/components/ListGroup';
import { SPACING } from '@/constants/theme';
import { useTranslate } from '@/hooks/useTranslate';
import type { PumpReading } from '@shared/domain/equipment/pump';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceHeader } from './DeviceHeader';
import { PresetRow } from './PresetRow';
import { Quantity } from './Quantity';

export function PumpCard({ pump }: { pump: PumpReading }): ReactElement {
  const t = useTranslate();
  const { isRunning, pumpNumber } = pump;
  const badge = isRunning !== null && (
    <Badge
      hasDot={isRunning}
      tone={isRunning ? 'success' : 'neutral'}
      text={t(isRunning ? 'equipment:pump.running' : 'equipment:pump.stopped')}
    />
  );
  return (
    <ListGroup>
      <View style={styles.summary}>
        <DeviceHeader icon="material:pump" tone={isRunning === false ? 'neutral' : 'primary'} badge={badge}>
          <AppText role="heading" variant="bodyStrong">
            {pump.name ?? t('equipment:pump.name', { number: pumpNumber })}
          </AppText>
        </DeviceHeader>
        <View style={styles.quantities}>
          <Quantity label={t('equipment:pump.speed')} value={pump.speedRpm} unit={t('equipment:units.rpm')} />
          <Quantity
            label={t('equipment:pump.power')}
            value={pump.powerWatts}
            unit={t('equipment:units.watts')}
          />
          <Quantity label={t('equipment:pump.flow')} value={pump.flowGpm} unit={t('equipment:units.gpm')} />
        </View>
      </View>
      {pump.presets.map((preset) => (
        <PresetRow key={preset.presetIndex} pumpNumber={pumpNumber} preset={preset} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SPACING.lg },
  quantities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
