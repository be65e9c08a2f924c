import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import type { LeavePrompt } from './useLeaveConfirmation';

export function LeaveSheet({ isVisible, leaveEditor, stayInEditor }: LeavePrompt): ReactElement {
  const t = useTranslate();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('schedules:leaveConfirmation.title')}
      closeLabel={t('schedules:leaveConfirmation.cancel')}
      onClose={stayInEditor}
    >
      <AppText variant="secondary">{t('schedules:leaveConfirmation.message')}</AppText>
      <Button title={t('schedules:leaveConfirmation.confirm')} onPress={leaveEditor} />
    </BottomSheet>
  );
}
