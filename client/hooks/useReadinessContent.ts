import type { StatusCardContent } from '@/components/StatusCard';
import type { Body } from '@shared/domain/controllerState';
import type { SpaReadiness } from '@shared/domain/spa/spaReadiness';
import { isStoppingBeforeReady, type SpaStop } from '@shared/domain/spa/spaStop';
import { convertForDisplay, type TemperatureUnit } from '@shared/domain/temperature';
import { useDisplayUnit } from './useDisplayUnit';
import { useFormatters } from './useFormatters';
import { useTranslate } from './useTranslate';
import { useWaterReading } from './useWaterReading';

const ON = { icon: 'material:hot-tub', tone: 'heat' } as const;
const WARMING = { icon: 'material:fire', tone: 'heat' } as const;
const WARNING = { icon: 'alert-triangle', tone: 'danger' } as const;

interface ReadinessInput {
  readiness: SpaReadiness | null;
  stop: SpaStop | null;
  /** With its pending target. */
  spa: Body;
  controllerUnit: TemperatureUnit;
}

/** Words the readiness of a spa that is on, and when it stops. */
export function useReadinessContent({
  readiness,
  stop,
  spa,
  controllerUnit,
}: ReadinessInput): StatusCardContent {
  const t = useTranslate();
  const formatters = useFormatters();
  const displayUnit = useDisplayUnit(controllerUnit);
  const { currentTemp } = useWaterReading(spa);
  // The phases that show these two have both.
  const targetTemp = convertForDisplay(spa.targetTemp ?? NaN, controllerUnit, displayUnit);
  const waterTemp = convertForDisplay(currentTemp ?? NaN, controllerUnit, displayUnit);
  const addStop = (text: string): string =>
    stop && stop.certainty !== 'latest'
      ? t(`spaReady:stop.${stop.certainty}`, { text, time: formatters.formatTime(stop.at) })
      : text;

  switch (readiness?.phase) {
    case undefined:
    case 'off':
      return { ...ON, title: t('spaReady:title.on'), subtitle: t('connection.connecting') };
    case 'delayed':
    case 'measuring':
    case 'noSensor':
    case 'noTarget':
    case 'heatOff':
      return {
        ...ON,
        title: t('spaReady:title.on'),
        subtitle: addStop(t(`spaReady:detail.${readiness.phase}`)),
      };
    case 'heaterIdle':
    case 'stalled':
      return {
        ...(readiness.phase === 'stalled' ? WARNING : { icon: 'material:fire-off', tone: 'neutral' }),
        title: t(`spaReady:title.${readiness.phase}`),
        subtitle: addStop(t(`spaReady:detail.${readiness.phase}`)),
      };
    case 'estimating':
      return {
        ...WARMING,
        title: t('spaReady:title.estimating', { temperature: formatters.formatTemperature(targetTemp) }),
        subtitle: addStop(t('spaReady:detail.estimating')),
      };
    case 'ready':
      return {
        icon: 'check',
        tone: 'success',
        title: t('spaReady:title.ready'),
        subtitle: addStop(
          t('spaReady:detail.ready', { temperature: formatters.formatTemperature(waterTemp) }),
        ),
      };
    case 'warming': {
      const readyTime = formatters.formatTime(readiness.readyAt);
      if (stop && isStoppingBeforeReady(readiness, stop)) {
        const certainty = stop.cause === 'replacedEggTimer' ? 'possible' : 'certain';
        return {
          ...WARNING,
          title: t(`spaReady:stopsFirst.${certainty}`),
          subtitle: t('spaReady:stopsFirst.times', { stopTime: formatters.formatTime(stop.at), readyTime }),
        };
      }
      const remaining =
        currentTemp === null
          ? t('spaReady:detail.duration', {
              duration: formatters.formatDuration(readiness.remainingMinutes, 'short'),
            })
          : // Two °F values can display as one °C value.
            t('spaReady:detail.degrees', {
              degrees: formatters.formatTemperature(Math.max(1, targetTemp - waterTemp)),
            });
      return {
        ...WARMING,
        title: t('spaReady:title.warming', { time: readyTime }),
        subtitle: addStop(remaining),
      };
    }
  }
}
