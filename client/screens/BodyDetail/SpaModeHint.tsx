import { Banner } from '@/components/Banner';
import type { NamedControl } from '@/hooks/useControls';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';

/** Says that the target has no effect while `spaMode` is off. A renamed control is called by its own name. */
export function SpaModeHint({ spaMode }: { spaMode: NamedControl }): ReactElement | null {
  const t = useTranslate();
  if (spaMode.isOn) {
    return null;
  }
  const message =
    spaMode.customName === null
      ? t('dashboard:detail.spaModeHint')
      : t('dashboard:detail.circuitHint', { name: spaMode.name });
  return <Banner tone="heat" icon="info" message={message} />;
}
