import { useConfirm } from '@/hooks/useConfirm';
import { useControls } from '@/hooks/useControls';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { describeSchedule, getScheduledCircuitName } from '@/lib/scheduleText';
import { isInProgress } from '@/stores/writesStore';
import { toWriteResult } from '@shared/controller/writeResult';
import type { Schedule } from '@shared/domain/schedules/schedule';
import { findSchedule } from '@shared/domain/schedules/scheduleComparison';
import type { TemperatureUnit } from '@shared/domain/temperature';
import { getScheduleKey, getWriteKey, type Write } from '@shared/domain/writes/write';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { rebaseEdits, toFormValues, toScheduleRequest, type ScheduleFormValues } from './scheduleForm';

/** 'createPending' goes on at the next connection. 'unknown' was sent, and the next read of the list settles it. */
export type EditorPhase = 'editing' | 'saving' | 'deleting' | 'createPending' | 'unknown' | 'done';

/** The record that the form edits (null for a new schedule), and the form's values before any edit. */
interface EditBase {
  record: Schedule | null;
  values: ScheduleFormValues;
}

export interface ScheduleWrites {
  phase: EditorPhase;
  baseValues: ScheduleFormValues;
  saveSchedule(values: ScheduleFormValues): Promise<void>;
  deleteSchedule(): Promise<void>;
  /** Cancels a pending create, and withdraws the report of a failed write. */
  discardChanges(): void;
}

/** Runs the editor's writes, with their confirmations. `unit` is the controller's current one. */
export function useScheduleWrites(
  initialRecord: Schedule | null,
  unit: TemperatureUnit,
  form: Pick<UseFormReturn<ScheduleFormValues>, 'getValues' | 'reset'>,
): ScheduleWrites {
  const t = useTranslate();
  const formatters = useFormatters();
  const controls = useControls();
  const confirm = useConfirm();
  const { schedules, writeTracker, stores, events } = useServices();
  const [draftId] = useState(() => schedules.createDraftId());
  const writeKey = getScheduleKey(initialRecord?.controllerScheduleId ?? draftId);
  const [base, setBase] = useState<EditBase>(() => ({ record: initialRecord, values: form.getValues() }));
  const [isDone, setIsDone] = useState(false);
  const submittedValues = useRef<ScheduleFormValues | null>(null);
  const writeRecord = useStore(stores.writes, ({ records }) => records[writeKey]);
  const isCreatePending = useStore(
    stores.scheduleRecovery,
    ({ pendingCreate }) => pendingCreate?.draftId === draftId,
  );

  // The confirmation can come long after the write has timed out, and after further edits.
  const handleConfirmation = useEffectEvent((write: Write) => {
    const values = submittedValues.current;
    if (getWriteKey(write) !== writeKey) {
      return;
    }
    if (write.type === 'deleteSchedule' || isEqual(values, form.getValues())) {
      setIsDone(true);
    } else if (values) {
      setBase(({ record }) => ({ record, values }));
    }
  });
  useEffect(() => {
    const listener = (write: Write): void => handleConfirmation(write);
    events.on('writeConfirmed', listener);
    return () => void events.off('writeConfirmed', listener);
  }, [events]);

  const summarizeRecord = (record: Schedule): string =>
    `${getScheduledCircuitName(record.circuitId, controls, t)}, ${describeSchedule(record, t, formatters)}`;

  /** Resolves with the controller's record when it has changed and the user chooses to go on with it. */
  const sendWrite = async (
    action: 'save' | 'delete',
    record: Schedule | null,
    write: () => Promise<void>,
  ): Promise<Schedule | null> => {
    // `phase` changes only at the next render, which a second tap can precede.
    if (isInProgress(stores.writes.getState().records[writeKey])) {
      return null;
    }
    const result = await toWriteResult(write());
    const { list } = stores.schedules.getState();
    const currentRecord = list && record && findSchedule(list, record.controllerScheduleId);
    if (result.outcome === 'confirmed' || result.error.code !== 'scheduleChanged' || !currentRecord) {
      return null;
    }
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
  ): Promise<void> => {
    const request = toScheduleRequest(values, unit);
    submittedValues.current = form.getValues();
    const changedRecord = await sendWrite('save', record, () =>
      record ? schedules.updateSchedule(record, request) : schedules.createSchedule(request, draftId),
    );
    if (changedRecord) {
      // The failed write has read the controller's unit again.
      const currentUnit = stores.stateCache.getState().state?.controllerUnits ?? unit;
      const newBase = { record: changedRecord, values: toFormValues(changedRecord, currentUnit) };
      const rebasedValues = rebaseEdits(values, baseValues, newBase.values);
      setBase(newBase);
      form.reset(rebasedValues);
      await saveWithRebase(newBase, rebasedValues);
    }
  };

  const deleteRecord = async (record: Schedule): Promise<void> => {
    const changedRecord = await sendWrite('delete', record, () => schedules.deleteSchedule(record));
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

  const getPhase = (): EditorPhase => {
    if (isDone) {
      return 'done';
    }
    if (isInProgress(writeRecord)) {
      return writeRecord?.write.type === 'deleteSchedule' ? 'deleting' : 'saving';
    }
    if (isCreatePending) {
      return 'createPending';
    }
    return writeRecord?.status === 'unknown' ? 'unknown' : 'editing';
  };

  return {
    phase: getPhase(),
    baseValues: base.values,
    saveSchedule: (values) => saveWithRebase(base, values),
    deleteSchedule,
    discardChanges: () =>
      isCreatePending ? schedules.discardCreate(draftId) : writeTracker.discardRecord(writeKey),
  };
}
