import { useConfirm } from '@/hooks/useConfirm';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { WriteStatus } from './useScheduleWrites';

/** Leaves the editor after a successful write, and asks before Cancel, Back or a swipe loses edits. */
export function useLeaveConfirmation(hasEdits: boolean, phase: WriteStatus['phase']): void {
  const t = useTranslate();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isWriting = phase === 'writing';

  usePreventRemove(isWriting || (hasEdits && phase !== 'done'), async ({ data }) => {
    const prefix = isWriting ? 'schedules:leaveConfirmation' : 'schedules:discardConfirmation';
    const isConfirmed = await confirm({
      title: t(`${prefix}.title`),
      message: t(`${prefix}.message`),
      confirmLabel: t(`${prefix}.confirm`),
      cancelLabel: t(`${prefix}.cancel`),
      isDestructive: !isWriting,
    });
    // A write can finish, and close the editor, while the dialog is open.
    if (isConfirmed && navigation.isFocused()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (phase === 'done') {
      navigation.goBack();
    }
  }, [phase, navigation]);
}
