import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { LIGHT_SHOW_ACCENT_GRADIENT } from '@/constants/lightShowColors';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useValueAnnouncement } from '@/hooks/useAnnouncement';
import { useConnection } from '@/hooks/useConnection';
import { usePendingWrite } from '@/hooks/usePendingWrite';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

/** Shows the change in progress, or else the last choice. */
export function LightShowStatus(): ReactElement {
  const t = useTranslate();
  const { stores } = useServices();
  const { lastChosen } = useStore(stores.lightShow);
  const { change } = useStore(stores.lightShowActivity);
  const controllerStatus = useConnection((connection) => connection.controllerStatus);
  const canConfirm = useAdapterCapability('reportsLightShowProgress');
  const isSending = usePendingWrite('startLightShow') !== undefined;
  const progress = change?.progress ?? null;

  const getTitle = (): string => {
    if (change && (progress !== null || isSending)) {
      const name = t(`lights:names.${change.lightShow}`);
      return t(progress === null ? 'lights:sending' : 'lights:changing', { name });
    }
    if (!lastChosen) {
      return t('lights:idleTitle');
    }
    return t(canConfirm ? 'lights:lastChosenName' : 'lights:sent', { name: t(`lights:names.${lastChosen}`) });
  };
  const title = getTitle();
  useValueAnnouncement(title);
  return (
    <>
      {controllerStatus === 'ready' ? null : (
        <Banner
          tone="heat"
          icon="cloud-off"
          message={t(controllerStatus ? 'errors:notReady' : 'errors:offline')}
        />
      )}
      <ListGroup>
        <View>
          <ListRow icon="material:palette" tone="light" title={title} subtitle={t('lights:changeHint')} />
          {progress === null ? null : (
            <ProgressBar label={title} progress={progress} gradient={LIGHT_SHOW_ACCENT_GRADIENT} />
          )}
        </View>
      </ListGroup>
    </>
  );
}
