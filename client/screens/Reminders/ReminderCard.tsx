import { ControlIcon } from '@/components/ControlIcon';
import { Footnote } from '@/components/Footnote';
import { IconContainer } from '@/components/IconContainer';
import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDelay, getReminderName } from '@/services/reminders/reminderText';
import { REMINDER_DELAYS } from '@shared/domain/reminders/reminder';
import type { ReminderStatus } from '@shared/domain/reminders/reminderStatus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface ReminderCardProps {
  status: ReminderStatus;
  needsPermission: boolean;
}

export function ReminderCard({ status, needsPermission }: ReminderCardProps): ReactElement {
  const t = useTranslate();
  const { reminders, stores } = useServices();
  const formatters = useFormatters();
  const { kind, control, eggTimerMinutes } = status;
  const { enabled, delayMinutes } = useStore(stores.reminders, (state) => state[kind]);
  const stopsFirst = enabled && eggTimerMinutes !== null && eggTimerMinutes <= delayMinutes;
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={getReminderName(status, t)}
          subtitle={t(needsPermission ? 'reminders:allowNotifications' : `reminders:description.${kind}`)}
          leading={
            kind === 'spaHeat' ? (
              <IconContainer icon="material:fire" tone="heat" />
            ) : (
              <ControlIcon category={control.category} />
            )
          }
          isOn={enabled}
          onChange={(isOn) => void reminders.setEnabled(kind, isOn)}
        />
        {enabled && (
          <PickerRow
            title={t('reminders:delayLabel')}
            titleVariant="body"
            appearance="pill"
            options={REMINDER_DELAYS.map((delay) => ({ value: delay, label: formatDelay(delay, t) }))}
            value={delayMinutes}
            onChange={(delay) => reminders.setDelay(kind, delay)}
          />
        )}
      </ListGroup>
      {stopsFirst ? (
        <Footnote>
          {t('reminders:stopsFirst', { duration: formatters.formatDuration(eggTimerMinutes) })}
        </Footnote>
      ) : null}
    </>
  );
}
