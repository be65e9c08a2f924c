import { useCanControl, useConnection } from '@/hooks/useConnection';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { describeNextStart, getScheduledCircuitName } from '@/lib/scheduleText';
import { useNavigation } from '@react-navigation/native';
import { findCircuitControl } from '@shared/domain/circuits/control';
import { findCircuitBody } from '@shared/domain/controllerState';
import type { Schedule, ScheduleList } from '@shared/domain/schedules/schedule';
import { hasTargetWithoutHeat } from '@shared/domain/schedules/scheduleHeat';
import { isScheduleRunning } from '@shared/domain/schedules/scheduleRuns';
import { listSurplusSchedules } from '@shared/domain/schedules/scheduleSlots';
import { useCallback, useMemo } from 'react';
import type { ScheduleActivity, ScheduleRowProps } from './ScheduleRow';

export interface ScheduleSection {
  key: 'recurring' | 'special';
  data: ScheduleRowProps[];
}

/** Returns the non-empty sections, each ordered by start time. Egg timers are settings of their circuits, and omitted. */
export function useScheduleSections(list: ScheduleList | null, controllerMs: number): ScheduleSection[] {
  const t = useTranslate();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const state = useControllerState();
  const controls = useControls();
  const canControl = useCanControl();
  const isServiceMode = useConnection(({ controllerStatus }) => controllerStatus === 'service');
  const openEditor = useCallback(
    (scheduleId: number) => navigation.navigate('ScheduleEditor', { scheduleId }),
    [navigation],
  );

  return useMemo(() => {
    if (!list) {
      return [];
    }
    const surplusSchedules = listSurplusSchedules(list);
    const getActivity = (schedule: Schedule, isSwitchedOff: boolean): ScheduleActivity => {
      if (surplusSchedules.includes(schedule)) {
        return 'surplus';
      }
      if (schedule.isSpecial || isServiceMode) {
        return 'inactive';
      }
      if (!isScheduleRunning(schedule, controllerMs)) {
        return 'waiting';
      }
      return isSwitchedOff ? 'switchedOff' : 'running';
    };
    const buildRow = (schedule: Schedule, index: number, sectionSchedules: Schedule[]): ScheduleRowProps => {
      const control = findCircuitControl(controls, schedule.circuitId);
      const body = state && findCircuitBody(state, schedule.circuitId);
      const activity = getActivity(schedule, canControl && control?.isOn === false);
      return {
        schedule,
        name: getScheduledCircuitName(schedule.circuitId, controls, t),
        category: control?.category ?? 'generic',
        activity,
        nextStart: activity === 'waiting' ? describeNextStart(schedule, controllerMs, formatters) : null,
        hasHeatPump: state?.hasHeatPump ?? false,
        hasTargetWithoutHeat: body ? hasTargetWithoutHeat(schedule, body) : false,
        index,
        count: sectionSchedules.length,
        onOpen: canControl && !schedule.readOnly ? openEditor : null,
      };
    };
    const schedules = list.schedules
      .filter(({ kind }) => kind !== 'eggTimer')
      .sort(
        (first, second) =>
          first.startMinute - second.startMinute || first.controllerScheduleId - second.controllerScheduleId,
      );
    const sections: ScheduleSection[] = [
      { key: 'recurring', data: schedules.filter(({ isSpecial }) => !isSpecial).map(buildRow) },
      { key: 'special', data: schedules.filter(({ isSpecial }) => isSpecial).map(buildRow) },
    ];
    return sections.filter(({ data }) => data.length > 0);
  }, [list, state, controls, controllerMs, canControl, isServiceMode, openEditor, formatters, t]);
}
