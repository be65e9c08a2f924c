import type { NotificationPermission } from '@/services/notifications/Notifier';
import type { StoreDefinition } from './StoreDefinition';

interface PermissionState {
  /** Null until a read has succeeded. */
  permission: NotificationPermission | null;
}

export const NOTIFICATION_PERMISSION_STORE: StoreDefinition<PermissionState> = {
  scope: 'device',
  initialState: { permission: null },
};

/** False while the permission is unknown, so that a launch does not cancel what is already scheduled. */
export function selectIsPermissionMissing({ permission }: PermissionState): boolean {
  return permission === 'denied' || permission === 'undetermined';
}

export interface SchedulingStatus {
  /** True while the latest update has left a notification unscheduled or uncancelled. */
  hasFailed: boolean;
}

export const SCHEDULING_STATUS_STORE: StoreDefinition<SchedulingStatus> = {
  scope: 'device',
  initialState: { hasFailed: false },
};
