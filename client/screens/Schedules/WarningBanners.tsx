import { Banner } from '@/components/Banner';
import { useDriftDescription } from '@/hooks/useDriftDescription';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { describeDays, getScheduledCircuitName } from '@/lib/scheduleText';
import { useNavigation } from '@react-navigation/native';
import type { Schedule } from '@shared/domain/schedules/schedule';
import { listScheduleWarnings, type ScheduleWarning } from '@shared/domain/schedules/scheduleWarnings';
import { useMemo, type ReactElement } from 'react';

/** Points out a wrong controller clock and gaps in the week's circulation. */
export function WarningBanners({ schedules }: { schedules: Schedule[] }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const state = useControllerState();
  const controls = useControls();
  const drift = useDriftDescription();
  const warnings = useMemo(
    () => (state ? listScheduleWarnings(schedules, controls, state) : []),
    [schedules, controls, state],
  );
  const describeWarning = (warning: ScheduleWarning): string => {
    const days = describeDays(warning.days, t, formatters);
    return warning.type === 'noCirculation'
      ? t('schedules:warning.noCirculation', { days })
      : t('schedules:warning.cleanerWithoutCirculation', {
          days,
          name: getScheduledCircuitName(warning.circuitId, controls, t),
        });
  };

  return (
    <>
      {drift && drift.direction !== 'none' && (
        <Banner
          tone="heat"
          icon="clock"
          message={drift.message}
          action={{ title: t('schedules:warning.checkClock'), onPress: () => navigation.navigate('Clock') }}
        />
      )}
      {warnings.map(describeWarning).map((message) => (
        <Banner key={message} tone="light" icon="alert-circle" message={message} />
      ))}
    </>
  );
}
