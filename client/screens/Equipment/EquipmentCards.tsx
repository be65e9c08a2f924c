import { Banner } from '@/components/Banner';
import { Footnote } from '@/components/Footnote';
import { Grid } from '@/components/Grid';
import { ListGroup } from '@/components/ListGroup';
import { SPACING } from '@/constants/theme';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useIsWideLayout } from '@/hooks/useLayout';
import { useTranslate } from '@/hooks/useTranslate';
import type { EquipmentReadings } from '@shared/domain/equipment/equipmentReadings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChlorinatorCard } from './ChlorinatorCard';
import { DelaysSection } from './DelaysSection';
import { LevelRow } from './LevelRow';
import { PumpCard } from './PumpCard';

const CHEMISTRY_QUANTITIES = ['ph', 'orpMillivolts'] as const;

export function EquipmentCards({ readings }: { readings: EquipmentReadings }): ReactElement {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const canSetPumpSpeeds = useAdapterCapability('canSetPumpSpeeds');
  const { chemistryAlarms, activeDelays, chlorinator, pumps, chemistry } = readings;
  const hasPresets = pumps.some(({ presets }) => presets.length > 0);
  return (
    <>
      {chemistryAlarms.map((alarm) => (
        <Banner
          key={alarm}
          tone="heat"
          icon="alert-triangle"
          title={t(`equipment:alarms.${alarm}.title`)}
          message={t(`equipment:alarms.${alarm}.advice`)}
        />
      ))}
      {activeDelays.length > 0 ? <DelaysSection delays={activeDelays} /> : null}
      <Grid columnCount={isWide ? 2 : 1}>
        {chlorinator ? <ChlorinatorCard chlorinator={chlorinator} /> : null}
        {pumps.length > 0 ? (
          <View style={styles.pumps}>
            {pumps.map((pump) => (
              <PumpCard key={pump.pumpNumber} pump={pump} />
            ))}
            {hasPresets && !canSetPumpSpeeds ? <Footnote>{t('equipment:preset.readOnly')}</Footnote> : null}
          </View>
        ) : null}
        {CHEMISTRY_QUANTITIES.map((quantity) => {
          const value = chemistry?.[quantity] ?? null;
          return value === null ? null : (
            <ListGroup key={quantity}>
              <LevelRow quantity={quantity} value={value} />
            </ListGroup>
          );
        })}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  pumps: { gap: SPACING.md },
});
