import { Banner } from '@/components/Banner';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldErrorCause, ScheduleFormValues } from './scheduleForm';

interface FieldErrorProps {
  name: keyof ScheduleFormValues;
  /** The formatted limits, for a range error. */
  range?: { min: string; max: string };
}

export function FieldError({ name, range }: FieldErrorProps): ReactElement | null {
  const t = useTranslate();
  const cause = useFormState<ScheduleFormValues>().errors[name]?.type as FieldErrorCause | undefined;
  if (!cause) {
    return null;
  }
  const message = t(`schedules:violations.${cause}`, { min: range?.min, max: range?.max });
  return <Banner isAnnounced tone="danger" icon="alert-circle" message={message} />;
}
