import { Badge } from '@/components/Badge';
import { ControlIcon } from '@/components/ControlIcon';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { getHeatModeName } from '@/lib/displayNames';
import { describeSchedule } from '@/lib/scheduleText';
import type { ControlCategory } from '@shared/domain/control';
import type { Schedule } from '@shared/domain/schedule';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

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
  const { heatMode, heatSetpoint } = schedule;
  const heatTexts = [
    heatMode === 'off' ? t('schedules:row.heatOff') : heatMode && getHeatModeName(heatMode, hasHeatPump, t),
    heatSetpoint !== null && t('schedules:row.target', { temperature: formatTemperature(heatSetpoint) }),
  ];
  const lines = [
    describeSchedule(schedule, t, formatters),
    heatTexts.filter(Boolean).join(' · '),
    activity === 'switchedOff' && t('schedules:row.switchedOff'),
  ].filter(Boolean);
  const status = t(activity === 'idle' ? 'schedules:row.off' : 'schedules:row.run');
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
  const { colors } = useTheme();
  return (
    <ListRow
      title={name}
      titleColor="secondaryText"
      subtitle={describeSchedule(schedule, t, formatters)}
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
