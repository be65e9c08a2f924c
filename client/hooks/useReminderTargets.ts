import { listTargetStatuses, type TargetStatus } from '@shared/domain/reminders/reminderTarget';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useControllerState } from './useControllerState';
import { useServices } from './useServices';

/** Lists the reminder targets that the controller has. Empty before the first state. */
export function useReminderTargets(): TargetStatus[] {
  const state = useControllerState();
  const settings = useStore(useServices().stores.circuitSettings);
  return useMemo(() => (state ? listTargetStatuses(state, settings) : []), [state, settings]);
}
