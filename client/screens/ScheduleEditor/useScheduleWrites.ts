import { useConfirm } from '@/hooks/useConfirm';
import { useControls } from '@/hooks/useControls';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { describeSchedule, getScheduledCircuitName } from '@/lib/scheduleText';
import { showToast } from '@/lib/toast';
import { useNavigation } from '@react-navigation/native';
import { toControllerError, type ControllerErrorCode } from '@shared/controller/ControllerError';
import type { Schedule } from '@shared/domain/schedules/schedule';
import { findSchedule } from '@shared/domain/schedules/scheduleComparison';
import type { TemperatureUnit } from '@shared/domain/temperature';
import { useRef, useState } from 'react';
import {
  NEW_SCHEDULE_VALUES,
  rebaseEdits,
  toFormValues,
  toScheduleRequest,
  type ScheduleFormValues,
} from './scheduleForm';

type WriteAction = 'save' | 'delete';

export type WriteStatus =
  | { phase: 'idle' | 'done' }
  | { phase: 'writing'; action: WriteAction }
  | { phase: 'failed'; action: WriteAction; errorCode: ControllerErrorCode };

/** The record that the form edits (null for a new schedule), and the form's values before any edit. */
interface EditBase {
  record: Schedule | null;
  values: ScheduleFormValues;
}

interface ScheduleWrites {
  status: WriteStatus;
  baseValues: ScheduleFormValues;
  saveSchedule(values: ScheduleFormValues, onRebase: (values: ScheduleFormValues) => void): Promise<void>;
  deleteSchedule(): Promise<void>;
}

/** Runs the editor's writes, with their confirmations. `unit` is the controller's current one. */
export function useScheduleWrites(initialRecord: Schedule | null, unit: TemperatureUnit): ScheduleWrites {
  const t = useTranslate();
  const formatters = useFormatters();
  const controls = useControls();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { schedules, stores } = useServices();
  const [draftId] = useState(() => schedules.createDraftId());
  const [status, setStatus] = useState<WriteStatus>({ phase: 'idle' });
  const [base, setBase] = useState<EditBase>(() => ({
    record: initialRecord,
    values: initialRecord ? toFormValues(initialRecord, unit) : NEW_SCHEDULE_VALUES,
  }));
  // `status` changes only at the next render, which a second tap can precede.
  const isWritingRef = useRef(false);

  const summarizeRecord = (record: Schedule): string =>
    `${getScheduledCircuitName(record.circuitId, controls, t)}, ${describeSchedule(record, t, formatters)}`;

  /** Resolves with the controller's record when it has changed and the user chooses to go on with it. */
  const runWrite = async (
    action: WriteAction,
    record: Schedule | null,
    write: () => Promise<void>,
  ): Promise<Schedule | null> => {
    if (isWritingRef.current) {
      return null;
    }
    isWritingRef.current = true;
    setStatus({ phase: 'writing', action });
    const errorCode = await write().then(
      () => null,
      (error: unknown) => toControllerError(error, 'cancelled').code,
    );
    isWritingRef.current = false;
    if (errorCode === null) {
      showToast({ type: 'success', title: t(`schedules:${action}.success`) });
      setStatus({ phase: 'done' });
      return null;
    }
    const { list } = stores.schedules.getState();
    const currentRecord = list && record && findSchedule(list, record.controllerScheduleId);
    if (errorCode !== 'scheduleChanged' || !currentRecord) {
      // A user who has left the editor cannot see its banner.
      if (!navigation.isFocused()) {
        showToast({
          type: 'error',
          title: t(`schedules:${action}.failure`),
          message: t(`errors:${errorCode}`),
        });
      }
      setStatus({ phase: 'failed', action, errorCode });
      return null;
    }
    setStatus({ phase: 'idle' });
    const isConfirmed = await confirm({
      title: t('errors:scheduleChanged'),
      message: t('schedules:changedConfirmation.message', { summary: summarizeRecord(currentRecord) }),
      confirmLabel: t(`schedules:changedConfirmation.${action}`),
      isDestructive: action === 'delete',
    });
    return isConfirmed ? currentRecord : null;
  };

  const saveWithRebase = async (
    { record, values: baseValues }: EditBase,
    values: ScheduleFormValues,
    onRebase: (values: ScheduleFormValues) => void,
  ): Promise<void> => {
    const request = toScheduleRequest(values, unit);
    const changedRecord = await runWrite('save', record, () =>
      record ? schedules.updateSchedule(record, request) : schedules.createSchedule(request, draftId),
    );
    if (changedRecord) {
      // The failed write has read the controller's unit again.
      const currentUnit = stores.stateCache.getState().state?.controllerUnits ?? unit;
      const newBase = { record: changedRecord, values: toFormValues(changedRecord, currentUnit) };
      const rebasedValues = rebaseEdits(values, baseValues, newBase.values);
      setBase(newBase);
      onRebase(rebasedValues);
      await saveWithRebase(newBase, rebasedValues, onRebase);
    }
  };

  const deleteRecord = async (record: Schedule): Promise<void> => {
    const changedRecord = await runWrite('delete', record, () => schedules.deleteSchedule(record));
    if (changedRecord) {
      await deleteRecord(changedRecord);
    }
  };

  const deleteSchedule = async (): Promise<void> => {
    const { record } = base;
    const options = {
      title: t('schedules:deleteConfirmation.title'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    };
    if (record && (await confirm({ ...options, message: summarizeRecord(record) }))) {
      await deleteRecord(record);
    }
  };

  return {
    status,
    baseValues: base.values,
    saveSchedule: (values, onRebase) => saveWithRebase(base, values, onRebase),
    deleteSchedule,
  };
}
