import { EggTimerRow } from '@/components/EggTimerRow';
import { ListGroup } from '@/components/ListGroup';
import { ReadyNotificationBanners } from '@/components/ReadyNotificationBanners';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { Spa } from '@shared/domain/spa/spa';
import { canHeatSpa } from '@shared/domain/spa/spaSequence';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function SpaSettingsSection({ spa }: { spa: Spa }): ReactElement {
  const t = useTranslate();
  const { readyNotification, stores } = useServices();
  const { isEnabled } = useStore(stores.spaReadyNotification);
  return (
    <>
      <ListGroup>
        <EggTimerRow circuitId={spa.circuitId} icon="material:timer-outline" tone="heat" />
        {canHeatSpa(spa) && (
          <SwitchRow
            title={t('spaReady:notification.switch')}
            icon="bell"
            tone="heat"
            isOn={isEnabled}
            onChange={(isOn) => void readyNotification.setEnabled(isOn)}
          />
        )}
      </ListGroup>
      <ReadyNotificationBanners />
    </>
  );
}
