import { useCanControl } from '@/hooks/useConnection';
import { useControllerState } from '@/hooks/useControllerState';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';

export function FreezeBanner(): ReactElement | null {
  const t = useTranslate();
  const isLive = useCanControl();
  const state = useControllerState();
  if (!isLive || !state?.isFreezeProtectionOn) {
    return null;
  }
  return (
    <Banner
      isAnnounced
      tone="primary"
      icon="material:snowflake"
      title={t('dashboard:freeze.title')}
      message={t('dashboard:freeze.message')}
    />
  );
}
