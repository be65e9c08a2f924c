import { ControlIcon } from '@/components/ControlIcon';
import { IconContainer } from '@/components/IconContainer';
import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDelay, getTargetName } from '@/services/reminders/reminderText';
import { REMINDER_DELAYS } from '@shared/domain/reminders/reminder';
import type { TargetStatus } from '@shared/domain/reminders/reminderTarget';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface ReminderCardProps {
  status: TargetStatus;
  needsPermission: boolean;
}

export function ReminderCard({ status, needsPermission }: ReminderCardProps): ReactElement {
  const t = useTranslate();
  const { reminders } = useServices();
  const { target, control } = status;
  const { enabled, delayMinutes } = useStore(reminders.store, (state) => state[target]);
  return (
    <ListGroup>
      <SwitchRow
        title={getTargetName(status, t)}
        subtitle={needsPermission ? t('reminders:allowNotifications') : undefined}
        leading={
          target === 'spaHeat' ? (
            <IconContainer icon="material:fire" tone="heat" />
          ) : (
            <ControlIcon category={control.category} />
          )
        }
        isOn={enabled}
        onChange={(isOn) => void reminders.setEnabled(target, isOn)}
      />
      {enabled && (
        <PickerRow
          title={t('reminders:delayLabel')}
          titleVariant="body"
          appearance="pill"
          options={REMINDER_DELAYS.map((delay) => ({ value: delay, label: formatDelay(delay, t) }))}
          value={delayMinutes}
          onChange={(delay) => reminders.setDelay(target, delay)}
        />
      )}
    </ListGroup>
  );
}
