import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { FullScreenNotice } from './FullScreenNotice';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useTranslate();
  return (
    <FullScreenNotice
      icon="life-buoy"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ title: t('actions.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
}
