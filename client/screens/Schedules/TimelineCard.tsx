import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CATEGORY_TONES } from '@/components/ControlIcon';
import { TextButton } from '@/components/TextButton';
import { TimelineLanes, type NamedLane } from '@/components/TimelineLanes';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { SPACING } from '@/constants/theme';
import { useControls } from '@/hooks/useControls';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { getScheduledCircuitName } from '@/lib/scheduleText';
import { findCircuitControl } from '@shared/domain/circuits/control';
import type { Schedule, Weekday } from '@shared/domain/schedules/schedule';
import {
  buildDayTimeline,
  getNextDayStartMs,
  selectRelevantLanes,
  type TimelineLane,
} from '@shared/domain/schedules/scheduleTimeline';
import { floorToDay, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { getWeekdayAt } from '@shared/domain/time/wallClockTime';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const COLLAPSED_LANE_COUNT = 5;

interface TimelineCardProps {
  schedules: Schedule[];
  controllerMs: number;
}

/** Shows the runs of today, or of the next day with the weekday that the user picks. */
export function TimelineCard({ schedules, controllerMs }: TimelineCardProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const controls = useControls();
  const [isExpanded, setIsExpanded] = useState(false);
  const [pickedWeekday, setPickedWeekday] = useState<Weekday | null>(null);
  const today = getWeekdayAt(controllerMs);
  const weekday = pickedWeekday ?? today;
  const isToday = weekday === today;
  const dayStartMs = getNextDayStartMs(weekday, controllerMs);
  const nowMinute = (controllerMs - floorToDay(controllerMs)) / MINUTE_MS;
  const lanes = useMemo(() => buildDayTimeline(schedules, dayStartMs), [schedules, dayStartMs]);
  const visibleLanes = isExpanded
    ? lanes
    : selectRelevantLanes(lanes, isToday ? nowMinute : 0, COLLAPSED_LANE_COUNT);
  const dayName = isToday ? t('schedules:timeline.today') : formatters.formatWeekday(weekday, 'long');

  const describeLane = ({ circuitId, segments }: TimelineLane): NamedLane => {
    const name = getScheduledCircuitName(circuitId, controls, t);
    return {
      key: String(circuitId),
      name,
      label: `${name} ${dayName}`,
      tone: CATEGORY_TONES[findCircuitControl(controls, circuitId)?.category ?? 'generic'],
      segments,
    };
  };

  return (
    <Card style={styles.card}>
      <View style={styles.weekdays}>
        <WeekdayPicker
          role="radio"
          selectedDays={[weekday]}
          onPress={(day) => setPickedWeekday(day === today ? null : day)}
        />
      </View>
      {lanes.length === 0 ? (
        <AppText variant="secondary" isCentered>
          {t('schedules:timeline.empty')}
        </AppText>
      ) : (
        <TimelineLanes lanes={visibleLanes.map(describeLane)} nowMinute={isToday ? nowMinute : undefined} />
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
      <AppText variant="caption" isCentered>
        {t('schedules:timeline.controllerTime', { time: formatters.formatMinuteOfDay(nowMinute) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  weekdays: { marginHorizontal: -SPACING.sm },
  expander: { alignItems: 'center', marginVertical: -SPACING.sm },
});
