import { Banner } from '@/components/Banner';
import { useDriftDescription } from '@/hooks/useDriftDescription';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { describeDays, getScheduledCircuitName } from '@/lib/scheduleText';
import { useNavigation } from '@react-navigation/native';
import type { Schedule } from '@shared/domain/schedules/schedule';
import { listScheduleAdvice, type ScheduleAdvice } from '@shared/domain/schedules/scheduleAdvice';
import { useMemo, type ReactElement } from 'react';

/** Points out a wrong controller clock and gaps in the week's circulation. */
export function AdviceBanners({ schedules }: { schedules: Schedule[] }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const state = useControllerState();
  const controls = useControls();
  const drift = useDriftDescription();
  const adviceList = useMemo(
    () => (state ? listScheduleAdvice(schedules, controls, state) : []),
    [schedules, controls, state],
  );
  const describeAdvice = (advice: ScheduleAdvice): string => {
    const days = describeDays(advice.days, t, formatters);
    return advice.type === 'noCirculation'
      ? t('schedules:advice.noCirculation', { days })
      : t('schedules:advice.cleanerWithoutCirculation', {
          days,
          name: getScheduledCircuitName(advice.circuitId, controls, t),
        });
  };

  return (
    <>
      {drift && drift.direction !== 'none' && (
        <Banner
          tone="heat"
          icon="clock"
          message={drift.message}
          action={{ title: t('schedules:advice.checkClock'), onPress: () => navigation.navigate('Clock') }}
        />
      )}
      {adviceList.map(describeAdvice).map((message) => (
        <Banner key={message} tone="light" icon="alert-circle" message={message} />
      ))}
    </>
  );
}
