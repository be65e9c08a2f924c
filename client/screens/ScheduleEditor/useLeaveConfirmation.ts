import { useConfirm } from '@/hooks/useConfirm';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { EditorPhase, ScheduleWrites } from './useScheduleWrites';

/** "Leave before the controller confirms?" A native dialog could not be withdrawn when it confirms. */
export interface LeavePrompt {
  isVisible: boolean;
  leaveEditor(): void;
  stayInEditor(): void;
}

const UNCONFIRMED_PHASES: EditorPhase[] = ['saving', 'deleting', 'unknown'];

/** Leaves the editor after a confirmed write, and asks before Cancel, Back or a swipe loses edits. */
export function useLeaveConfirmation(
  hasEdits: boolean,
  { phase, discardChanges }: Pick<ScheduleWrites, 'phase' | 'discardChanges'>,
): LeavePrompt {
  const t = useTranslate();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ action: NavigationAction; phase: EditorPhase } | null>(null);
  if (request && request.phase !== phase) {
    setRequest(null);
  }

  const confirmDiscard = async (action: NavigationAction): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('schedules:discardConfirmation.title'),
      message: t(`schedules:discardConfirmation.${phase === 'createPending' ? 'pendingMessage' : 'message'}`),
      confirmLabel: t('schedules:discardConfirmation.confirm'),
      cancelLabel: t('schedules:discardConfirmation.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardChanges();
    }
    // A pending create can finish, and close the editor, while the dialog is open.
    if (isConfirmed && navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };

  usePreventRemove(phase === 'editing' ? hasEdits : phase !== 'done', ({ data: { action } }) =>
    UNCONFIRMED_PHASES.includes(phase) ? setRequest({ action, phase }) : void confirmDiscard(action),
  );

  useEffect(() => {
    if (phase === 'done') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  return {
    isVisible: request !== null,
    leaveEditor: () => {
      setRequest(null);
      if (request) {
        navigation.dispatch(request.action);
      }
    },
    stayInEditor: () => setRequest(null),
  };
}
