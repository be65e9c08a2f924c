import { Footnote } from '@/components/Footnote';
import { useCanControl } from '@/hooks/useConnection';
import { useControllerState } from '@/hooks/useControllerState';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';

/** Explains the missing air temperature, on which the controller's freeze protection depends. */
export function AirSensorHint(): ReactElement | null {
  const t = useTranslate();
  const isLive = useCanControl();
  const state = useControllerState();
  return isLive && state?.airTemp === null ? <Footnote>{t('dashboard:checkAirSensor')}</Footnote> : null;
}
