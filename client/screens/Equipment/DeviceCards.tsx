import { Badge } from '@/components/Badge';
import { useTranslate } from '@/hooks/useTranslate';
import type { ChlorinatorReading } from '@shared/domain/equipment/chlorinator';
import type { PumpReading } from '@shared/domain/equipment/pump';
import type { ReactElement } from 'react';
import { DeviceCard } from './DeviceCard';
import { ReadingList } from './ReadingList';

export function PumpCard({ pump }: { pump: PumpReading }): ReactElement {
  const t = useTranslate();
  const { isRunning } = pump;
  const badge = isRunning !== null && (
    <Badge
      hasDot={isRunning}
      tone={isRunning ? 'success' : 'neutral'}
      text={t(isRunning ? 'equipment:pump.running' : 'equipment:pump.stopped')}
    />
  );
  return (
    <DeviceCard
      title={pump.name ?? t('equipment:pump.name', { number: pump.pumpNumber })}
      icon="material:pump"
      tone={isRunning === false ? 'neutral' : 'primary'}
      badge={badge}
    >
      <ReadingList
        readings={[
          { label: t('equipment:pump.speed'), value: pump.speedRpm, unit: t('equipment:units.rpm') },
          { label: t('equipment:pump.power'), value: pump.powerWatts, unit: t('equipment:units.watts') },
          { label: t('equipment:pump.flow'), value: pump.flowGpm, unit: t('equipment:units.gpm') },
        ]}
      />
    </DeviceCard>
  );
}

export function ChlorinatorCard({ chlorinator }: { chlorinator: ChlorinatorReading }): ReactElement {
  const t = useTranslate();
  const percent = t('equipment:units.percent');
  return (
    <DeviceCard
      title={t('equipment:chlorinator.name')}
      icon="material:shaker-outline"
      tone="water"
      badge={
        chlorinator.isSuperChlorinating && (
          <Badge tone="water" text={t('equipment:chlorinator.superChlorinating')} />
        )
      }
    >
      <ReadingList
        readings={[
          {
            label: t('equipment:chlorinator.salt'),
            value: chlorinator.saltPpm,
            unit: t('equipment:units.ppm'),
          },
          {
            label: t('equipment:chlorinator.poolOutput'),
            value: chlorinator.poolOutputPercent,
            unit: percent,
          },
          { label: t('equipment:chlorinator.spaOutput'), value: chlorinator.spaOutputPercent, unit: percent },
        ]}
      />
    </DeviceCard>
  );
}
