import { Badge } from '@/components/Badge';
import { ControlIcon } from '@/components/ControlIcon';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { SIZES } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { getHeatModeName } from '@/lib/displayNames';
import { describeSchedule, joinParts } from '@/lib/scheduleText';
import type { ControlCategory } from '@shared/domain/circuits/control';
import type { Schedule } from '@shared/domain/schedules/schedule';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The margins, the icon and the badge's padding beside a row's text, in points. */
const ROW_RESERVED_WIDTH = 164;
const AVERAGE_CHARACTER_WIDTH = 7;

const SPECIAL_ICONS: Record<Schedule['kind'], IconName> = {
  recurring: 'repeat',
  runOnce: 'material:numeric-1-circle-outline',
  eggTimer: 'material:timer-sand',
  unrecognized: 'help-circle',
};

/** Apart from `schedule` and `onOpen`, which keep their identity, every prop is a primitive. */
export interface ScheduleRowProps {
  schedule: Schedule;
  name: string;
  category: ControlCategory;
  /** 'switchedOff': the schedule is running, and its circuit has been turned off. */
  activity: 'running' | 'switchedOff' | 'idle';
  hasHeatPump: boolean;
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

/** Estimates the number of characters that fit on one line of a subtitle beside `badgeText`. */
function useMaxLineLength(badgeText = ''): number {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = Math.min(width, SIZES.formMaxWidth) - ROW_RESERVED_WIDTH;
  return textWidth / (AVERAGE_CHARACTER_WIDTH * fontScale) - badgeText.length;
}

function RecurringRow({
  schedule,
  name,
  category,
  activity,
  hasHeatPump,
  onOpen,
}: ScheduleRowProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const formatTemperature = useTemperatureFormatter();
  const status = t(activity === 'idle' ? 'schedules:row.off' : 'schedules:row.run');
  const maxLineLength = useMaxLineLength(status);
  const { heatMode, heatSetpoint } = schedule;
  const heatTexts = [
    heatMode === 'off' ? t('schedules:row.heatOff') : heatMode && getHeatModeName(heatMode, hasHeatPump, t),
    heatSetpoint !== null && t('schedules:row.target', { temperature: formatTemperature(heatSetpoint) }),
  ];
  const lines = [
    describeSchedule(schedule, t, formatters, maxLineLength),
    joinParts(heatTexts, maxLineLength),
    activity === 'switchedOff' && t('schedules:row.switchedOff'),
  ].filter(Boolean);
  return (
    <ListRow
      accessible
      title={name}
      subtitle={lines.join('\n')}
      aria-label={[name, ...lines, status].join(', ')}
      leading={<ControlIcon category={category} isActive={onOpen !== null} />}
      trailing={<Badge text={status} tone={activity === 'running' ? 'success' : 'neutral'} />}
      hasChevron={false}
      onPress={onOpen ? () => onOpen(schedule.controllerScheduleId) : undefined}
    />
  );
}

function SpecialRow({ schedule, name }: ScheduleRowProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const maxLineLength = useMaxLineLength();
  const { colors } = useTheme();
  return (
    <ListRow
      title={name}
      titleColor="secondaryText"
      subtitle={describeSchedule(schedule, t, formatters, maxLineLength)}
      icon={SPECIAL_ICONS[schedule.kind]}
      tone="neutral"
      trailing={
        <View accessible role="img" aria-label={t('schedules:row.locked')}>
          <Icon name="lock" size={18} color={colors.secondaryText} />
        </View>
      }
    />
  );
}
