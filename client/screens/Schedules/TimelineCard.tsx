import type { Schedule } from '@shared/domain/schedules/schedule';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { buildDayTimeline, selectRelevantLanes } from '@shared/domain/schedules/scheduleTimeline';
import { floorToDay, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { fromWallClockMs, getWeekday } from '@shared/domain/time/wallClockTime';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimelineLanes } from './TimelineLanes';

const COLLAPSED_LANE_COUNT = 5;

interface TimelineCardProps {
  schedules: Schedule[];
  controllerMs: number;
}

export function TimelineCard({ schedules, controllerMs }: TimelineCardProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const dayStartMs = floorToDay(controllerMs);
  const nowMinute = (controllerMs - dayStartMs) / MINUTE_MS;
  const lanes = useMemo(() => buildDayTimeline(schedules, dayStartMs), [schedules, dayStartMs]);
  const weekday = formatters.formatWeekday(getWeekday(fromWallClockMs(controllerMs)), 'long');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          {t('schedules:timeline.today', { weekday })}
        </AppText>
        <AppText variant="secondary">
          {t('schedules:timeline.controllerTime', { time: formatters.formatMinuteOfDay(nowMinute) })}
        </AppText>
      </View>
      {lanes.length === 0 ? (
        <AppText variant="secondary">{t('schedules:timeline.empty')}</AppText>
      ) : (
        <TimelineLanes
          lanes={isExpanded ? lanes : selectRelevantLanes(lanes, nowMinute, COLLAPSED_LANE_COUNT)}
          nowMinute={nowMinute}
        />
      )}
      {lanes.length > COLLAPSED_LANE_COUNT && (
        <View style={styles.expander}>
          <TextButton
            title={
              isExpanded
                ? t('schedules:timeline.showFewer')
                : t('schedules:timeline.showAll', { total: lanes.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  expander: { alignItems: 'center', marginVertical: -SPACING.sm },
});
