import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useControllerState } from '@/hooks/useControllerState';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { StackScreenProps } from '@/navigation/routes';
import { findSchedule } from '@shared/domain/schedules/scheduleComparison';
import { useState, type ReactElement } from 'react';
import { ScheduleEditorForm } from './ScheduleEditorForm';

export function ScheduleEditorScreen({
  route,
  navigation,
}: StackScreenProps<'ScheduleEditor'>): ReactElement {
  const t = useTranslate();
  const { stores } = useServices();
  const state = useControllerState();
  const { scheduleId } = route.params;
  // The form keeps the record that the user opened; a write compares it with the controller's.
  const [record] = useState(() => {
    const { list } = stores.schedules.getState();
    return (list && scheduleId !== undefined && findSchedule(list, scheduleId)) || null;
  });

  if (state && (scheduleId === undefined || record?.readOnly === false)) {
    return <ScheduleEditorForm initialRecord={record} state={state} />;
  }
  return (
    <Screen>
      <EmptyState
        icon={record ? 'lock' : 'calendar'}
        tone="neutral"
        title={t(record ? 'errors:scheduleReadOnly' : 'errors:scheduleNotFound')}
        message={t('schedules:editor.unavailable')}
        action={{ title: t('schedules:editor.backToList'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
