import { useCanControl, useConnection } from '@/hooks/useConnection';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useTranslate } from '@/hooks/useTranslate';
import { getScheduledCircuitName } from '@/lib/scheduleText';
import { useNavigation } from '@react-navigation/native';
import { findCircuitControl } from '@shared/domain/circuits/control';
import type { Schedule, ScheduleList } from '@shared/domain/schedules/schedule';
import { isScheduleRunning } from '@shared/domain/schedules/scheduleRuns';
import { useCallback, useMemo } from 'react';
import type { ScheduleRowProps } from './ScheduleRow';

export interface ScheduleSection {
  key: 'recurring' | 'special';
  data: ScheduleRowProps[];
}

/** Returns the non-empty sections, each ordered by start time. */
export function useScheduleSections(list: ScheduleList | null, controllerMs: number): ScheduleSection[] {
  const t = useTranslate();
  const navigation = useNavigation();
  const controls = useControls();
  const canControl = useCanControl();
  const isPaused = useConnection(({ controllerStatus }) => controllerStatus === 'service');
  const hasHeatPump = useControllerState()?.hasHeatPump ?? false;
  const openEditor = useCallback(
    (scheduleId: number) => navigation.navigate('ScheduleEditor', { scheduleId }),
    [navigation],
  );

  return useMemo(() => {
    const buildRow = (schedule: Schedule, index: number, sectionSchedules: Schedule[]): ScheduleRowProps => {
      const control = findCircuitControl(controls, schedule.circuitId);
      const isRunning = !schedule.isSpecial && !isPaused && isScheduleRunning(schedule, controllerMs);
      const activityWhileRunning = canControl && control?.isOn === false ? 'switchedOff' : 'running';
      return {
        schedule,
        name: getScheduledCircuitName(schedule.circuitId, controls, t),
        category: control?.category ?? 'generic',
        activity: isRunning ? activityWhileRunning : 'idle',
        hasHeatPump,
        index,
        count: sectionSchedules.length,
        onOpen: canControl && !schedule.readOnly ? openEditor : null,
      };
    };
    const schedules = [...(list?.schedules ?? [])].sort(
      (first, second) =>
        first.startMinute - second.startMinute || first.controllerScheduleId - second.controllerScheduleId,
    );
    const sections: ScheduleSection[] = [
      { key: 'recurring', data: schedules.filter(({ isSpecial }) => !isSpecial).map(buildRow) },
      { key: 'special', data: schedules.filter(({ isSpecial }) => isSpecial).map(buildRow) },
    ];
    return sections.filter(({ data }) => data.length > 0);
  }, [list, controls, controllerMs, canControl, isPaused, hasHeatPump, openEditor, t]);
}
