import { EmptyState } from '@/components/EmptyState';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';

export function Hero(): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState
      icon="watch"
      tone="water"
      title={t('watchAccess:hero.title')}
      message={t('watchAccess:hero.message')}
    />
  );
}
