import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { COLOR_RING_GRADIENT } from '@/constants/lightShowColors';
import { useValueAnnouncement } from '@/hooks/useAnnouncement';
import { useConnection } from '@/hooks/useConnection';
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
  const { change, errorCode } = useStore(stores.lightShowActivity);
  const controllerStatus = useConnection((connection) => connection.controllerStatus);
  const idleTitle = lastChosen
    ? t('lights:lastChosenName', { name: t(`lights:names.${lastChosen}`) })
    : t('lights:idleTitle');
  const title = change ? t('lights:changing', { name: t(`lights:names.${change.lightShow}`) }) : idleTitle;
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
      {errorCode ? (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-circle"
          title={t('lights:failed')}
          message={t(`errors:${errorCode}`)}
        />
      ) : null}
      <ListGroup>
        <View>
          <ListRow icon="material:palette" tone="light" title={title} subtitle={t('lights:changeHint')} />
          {change ? (
            <ProgressBar label={title} progress={change.progress} gradient={COLOR_RING_GRADIENT} />
          ) : null}
        </View>
      </ListGroup>
    </>
  );
}
