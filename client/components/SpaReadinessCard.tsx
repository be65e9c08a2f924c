import { WARM_UP_GRADIENT, type Tone } from '@/constants/theme';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useFormatters } from '@/hooks/useFormatters';
import { useSpaReadiness } from '@/hooks/useSpaReadiness';
import { useTranslate } from '@/hooks/useTranslate';
import type { Body } from '@shared/domain/controllerState';
import type { SpaReadiness } from '@shared/domain/spa/spaReadiness';
import { convertForDisplay, type TemperatureUnit } from '@shared/domain/temperature';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';

const APPEARANCES: Partial<Record<SpaReadiness['phase'], { icon: IconName; tone: Tone }>> = {
  estimating: { icon: 'material:fire', tone: 'heat' },
  warming: { icon: 'material:fire', tone: 'heat' },
  ready: { icon: 'check', tone: 'success' },
  heaterIdle: { icon: 'material:fire-off', tone: 'neutral' },
  stalled: { icon: 'alert-triangle', tone: 'danger' },
};

interface SpaReadinessCardProps {
  /** As reported, without pending commands. */
  spa: Body;
  controllerUnit: TemperatureUnit;
  onPress?(): void;
  /** A further row of the card. */
  children?: ReactNode;
}

/** Says how far a spa that is on has warmed, and when it will be ready. */
export function SpaReadinessCard({
  spa,
  controllerUnit,
  onPress,
  children,
}: SpaReadinessCardProps): ReactElement {
  const t = useTranslate();
  const readiness = useSpaReadiness();
  const texts = useReadinessTexts(readiness, spa, controllerUnit);
  const appearance = readiness && APPEARANCES[readiness.phase];
  return (
    <ListGroup>
      <View>
        <ListRow icon="material:hot-tub" tone="heat" {...appearance} {...texts} onPress={onPress} />
        {readiness && 'progress' in readiness ? (
          <ProgressBar
            label={t('spa:progressLabel')}
            progress={readiness.progress}
            gradient={WARM_UP_GRADIENT}
          />
        ) : null}
      </View>
      {children}
    </ListGroup>
  );
}

function useReadinessTexts(
  readiness: SpaReadiness | null,
  spa: Body,
  controllerUnit: TemperatureUnit,
): { title: string; subtitle: string } {
  const t = useTranslate();
  const formatters = useFormatters();
  const displayUnit = useDisplayUnit(controllerUnit);
  // The phases that show these two have both.
  const targetTemp = convertForDisplay(spa.targetTemp ?? NaN, controllerUnit, displayUnit);
  const waterTemp = convertForDisplay(spa.currentTemp ?? NaN, controllerUnit, displayUnit);
  switch (readiness?.phase) {
    case undefined:
    case 'off':
      return { title: t('spa:title.on'), subtitle: t('connection.connecting') };
    case 'delayed':
    case 'noSensor':
    case 'noTarget':
    case 'heatOff':
      return { title: t('spa:title.on'), subtitle: t(`spa:detail.${readiness.phase}`) };
    case 'heaterIdle':
    case 'stalled':
      return { title: t(`spa:title.${readiness.phase}`), subtitle: t(`spa:detail.${readiness.phase}`) };
    case 'estimating':
      return {
        title: t('spa:title.estimating', { temperature: formatters.formatTemperature(targetTemp) }),
        subtitle: t('spa:detail.estimating'),
      };
    case 'ready':
      return {
        title: t('spa:title.ready'),
        subtitle: t('spa:detail.ready', { temperature: formatters.formatTemperature(waterTemp) }),
      };
    case 'warming':
      return {
        title: t('spa:title.warming', { time: formatters.formatTime(readiness.readyAt) }),
        subtitle: t('spa:detail.warming', {
          // Two °F values can display as one °C value.
          degrees: formatters.formatTemperature(Math.max(1, targetTemp - waterTemp)),
          duration: formatters.formatDuration(readiness.remainingMinutes, 'short'),
        }),
      };
  }
}
