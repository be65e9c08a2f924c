import { CHART_COLORS, RADII, SPACING, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { TimelineSegment } from '@shared/domain/schedules/scheduleTimeline';
import { MINUTES_PER_DAY } from '@shared/domain/time/timeUnits';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { AppText } from './AppText';

const TRACK_HEIGHT = 16;
const AXIS_HOURS = [6, 12, 18];

export interface NamedLane {
  key: string;
  name: string;
  /** What a screen reader says before the times of `segments`. Defaults to `name`. */
  label?: string;
  tone: Tone;
  segments: TimelineSegment[];
}

interface TimelineLanesProps {
  lanes: NamedLane[];
  nowMinute?: number;
}

/** One bar for each lane over 24 hours, crossed by a line at `nowMinute`. */
export function TimelineLanes({ lanes, nowMinute }: TimelineLanesProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const describeSegment = ({ startMinute, endMinute }: TimelineSegment): string =>
    t('schedules:row.timeRange', {
      start: formatters.formatMinuteOfDay(startMinute),
      end: formatters.formatMinuteOfDay(endMinute),
    });

  return (
    <View style={styles.chart}>
      <View style={styles.lanes}>
        {lanes.map(({ key, name, label = name, tone, segments }) => {
          const times = segments.map(describeSegment).join(', ');
          return (
            <View
              key={key}
              accessible
              role="img"
              aria-label={t('schedules:timeline.laneLabel', { name: label, times })}
              style={isLargeText ? undefined : styles.lane}
            >
              <AppText variant="caption" style={isLargeText ? undefined : styles.name}>
                {name}
              </AppText>
              <View style={styles.trackCell}>
                <View style={[styles.track, { backgroundColor: colors.mutedSurface }]}>
                  {segments.map(({ startMinute, endMinute }) => (
                    <View
                      key={startMinute}
                      style={[
                        styles.segment,
                        {
                          left: toDayPercentage(startMinute),
                          width: toDayPercentage(endMinute - startMinute),
                          backgroundColor: CHART_COLORS[tone],
                        },
                      ]}
                    />
                  ))}
                </View>
                {nowMinute !== undefined && (
                  <View
                    style={[
                      styles.nowLine,
                      { left: toDayPercentage(nowMinute), backgroundColor: colors.text },
                    ]}
                  />
                )}
              </View>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={styles.lane}>
        {isLargeText ? null : <View style={styles.name} />}
        <View style={styles.axis}>
          {AXIS_HOURS.map((hour) => (
            <AppText key={hour} variant="caption" isCentered style={styles.axisLabel}>
              {formatters.formatHour(hour)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

function toDayPercentage(minuteCount: number): DimensionValue {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  lanes: { gap: SPACING.sm },
  lane: { flexDirection: 'row', alignItems: 'center' },
  name: { width: '32%', maxWidth: 140, paddingRight: SPACING.xs },
  trackCell: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: RADII.full },
  segment: { position: 'absolute', height: TRACK_HEIGHT, minWidth: 4, borderRadius: RADII.full },
  nowLine: { position: 'absolute', top: -SPACING.xs, bottom: -SPACING.xs, width: 2, marginLeft: -1 },
  axis: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  // Three centred quarters put the labels at 25%, 50% and 75% of the track.
  axisLabel: { width: '25%', fontSize: 12 },
});
