import { listReminderStatuses, type ReminderStatus } from '@shared/domain/reminders/reminderStatus';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useControllerState } from './useControllerState';
import { useServices } from './useServices';

/** Lists the reminder kinds whose equipment the controller has. Empty before the first state. */
export function useReminderStatuses(): ReminderStatus[] {
  const state = useControllerState();
  const settings = useStore(useServices().stores.circuitSettings);
  return useMemo(() => (state ? listReminderStatuses(state, settings) : []), [state, settings]);
}
