import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { FullScreenNotice } from './FullScreenNotice';

export function StorageUnreadableNotice(): ReactElement {
  const t = useTranslate();
  return (
    <FullScreenNotice
      icon="database"
      title={t('storageUnreadable.title')}
      message={t('storageUnreadable.message')}
    />
  );
}
