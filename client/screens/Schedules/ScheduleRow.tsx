import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ControlIcon } from '@/components/ControlIcon';
import { Icon } from '@/components/Icon';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { SIZES } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { getHeatModeName } from '@/lib/displayNames';
import { describeDays, describeSchedule, describeTimes, joinParts } from '@/lib/scheduleText';
import type { ControlCategory } from '@shared/domain/circuits/control';
import type { Schedule } from '@shared/domain/schedules/schedule';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** The margins, the icon and the status beside a row's text, in points. */
const ROW_RESERVED_WIDTH = 200;
const AVERAGE_CHARACTER_WIDTH = 7;

export type ScheduleActivity =
  | 'running'
  /** Within its hours, and its circuit has been turned off. */
  | 'switchedOff'
  /** Outside its hours. */
  | 'waiting'
  /** Has no known next start: it is special, or the controller is in service mode. */
  | 'inactive'
  /** Has no slot on the controller. */
  | 'surplus';

const STATUS_KEYS = {
  running: 'run',
  switchedOff: 'run',
  waiting: 'off',
  inactive: 'off',
  surplus: 'neverRuns',
} as const satisfies Record<ScheduleActivity, string>;

/** Apart from `schedule` and `onOpen`, which keep their identity, every prop is a primitive. */
export interface ScheduleRowProps {
  schedule: Schedule;
  name: string;
  category: ControlCategory;
  activity: ScheduleActivity;
  /** "8 AM" or "Mon". Null unless `activity` is 'waiting'. */
  nextStart: string | null;
  hasHeatPump: boolean;
  hasTargetWithoutHeat: boolean;
  index: number;
  count: number;
  /** Null while the schedule cannot be edited. */
  onOpen: ((scheduleId: number) => void) | null;
}

export const ScheduleRow = memo(function ScheduleRow(props: ScheduleRowProps): ReactElement {
  return (
    <ListGroupItem index={props.index} count={props.count} isMuted={props.schedule.isSpecial}>
      {props.schedule.isSpecial ? <SpecialRow {...props} /> : <RecurringRow {...props} />}
    </ListGroupItem>
  );
});

/** Estimates the number of characters that fit on one line of a subtitle. */
function useMaxLineLength(): number {
  const { width, fontScale } = useWindowDimensions();
  return (Math.min(width, SIZES.formMaxWidth) - ROW_RESERVED_WIDTH) / (AVERAGE_CHARACTER_WIDTH * fontScale);
}

function RecurringRow(props: ScheduleRowProps): ReactElement {
  const { schedule, name, category, activity, nextStart, hasHeatPump, hasTargetWithoutHeat, onOpen } = props;
  const t = useTranslate();
  const formatters = useFormatters();
  const formatTemperature = useTemperatureFormatter();
  const maxLineLength = useMaxLineLength();
  const { heatMode, heatSetpoint } = schedule;
  const timing = [
    describeTimes(schedule, t, formatters, 'short'),
    describeDays(schedule.days, t, formatters),
  ];
  const heatTexts = [
    heatMode === 'off' || hasTargetWithoutHeat
      ? t('schedules:row.heatOff')
      : heatMode && getHeatModeName(heatMode, hasHeatPump, t),
    heatSetpoint !== null && t('schedules:row.target', { temperature: formatTemperature(heatSetpoint) }),
  ];
  const notes = [
    joinParts(heatTexts, maxLineLength),
    (activity === 'switchedOff' || activity === 'surplus') && t(`schedules:row.${activity}`),
  ];
  const labelParts = [
    name,
    describeSchedule(schedule, t, formatters),
    ...notes,
    nextStart && t('schedules:row.nextStart', { start: nextStart }),
    t(`schedules:row.${STATUS_KEYS[activity]}`),
  ];
  return (
    <ListRow
      accessible
      title={name}
      subtitle={[joinParts(timing, maxLineLength), ...notes].filter(Boolean).join('\n')}
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<ControlIcon category={category} isActive={onOpen !== null && activity !== 'surplus'} />}
      trailing={<Status activity={activity} nextStart={nextStart} />}
      hasChevron={false}
      onPress={onOpen ? () => onOpen(schedule.controllerScheduleId) : undefined}
    />
  );
}

function Status({ activity, nextStart }: Pick<ScheduleRowProps, 'activity' | 'nextStart'>): ReactElement {
  const t = useTranslate();
  const isLargeText = useIsLargeText();
  const text = t(`schedules:row.${STATUS_KEYS[activity]}`);
  if (STATUS_KEYS[activity] === 'run') {
    return <Badge text={text} tone={activity === 'running' ? 'success' : 'neutral'} />;
  }
  return (
    <View style={!isLargeText && styles.status}>
      <AppText variant="secondary" tone={activity === 'surplus' ? 'danger' : undefined}>
        {text}
      </AppText>
      {nextStart && <AppText variant="caption">{t('schedules:row.until', { start: nextStart })}</AppText>}
    </View>
  );
}

function SpecialRow({ schedule, name, category, activity }: ScheduleRowProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const lines = [
    describeSchedule(schedule, t, formatters),
    activity === 'surplus' && t('schedules:row.surplus'),
  ];
  return (
    <ListRow
      title={name}
      titleColor="secondaryText"
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<ControlIcon category={category} isActive={false} />}
      trailing={
        <View accessible role="img" aria-label={t('schedules:row.locked')}>
          <Icon name="lock" size={18} color={colors.secondaryText} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end' },
});
