import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useFormatTimestamp } from '@/hooks/useFormatTimestamp';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { getConnectionAdvice } from '@/lib/connectionAdvice';
import { listPaths } from '@/services/connection/selectPath';
import { useNavigation } from '@react-navigation/native';
import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from './Banner';

export function ConnectionErrorBanner({ errorCode }: { errorCode: ControllerErrorCode }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { connection, stores } = useServices();
  const formatTimestamp = useFormatTimestamp();
  const fetchedAt = useStore(stores.stateCache, (cache) => cache.fetchedAt);
  const config = useStore(stores.config, (state) => state.config);
  const hasPermanentId = useAdapterCapability('hasPermanentId');

  const retry = { title: t('actions.retry'), onPress: () => void connection.refresh() };
  const openSetup = {
    title: t('connection.openSetup'),
    onPress: () => navigation.navigate('ConnectionSetup'),
  };
  if (errorCode === 'unsupportedSystem') {
    return (
      <Banner
        isAnnounced
        tone="danger"
        icon="slash"
        title={t('errors:unsupportedSystem')}
        message={t('setup:advice.unsupportedSystem')}
        action={openSetup}
      />
    );
  }
  if (errorCode === 'adapterMismatch' && !hasPermanentId) {
    return (
      <Banner
        isAnnounced
        tone="heat"
        icon="help-circle"
        title={t('connection.changedTitle')}
        message={t('connection.changedMessage')}
        action={{ ...openSetup, title: t('connection.review') }}
      />
    );
  }
  const systemName = config && listPaths(config).includes('remote') ? config.systemName : '';
  return (
    <Banner
      isAnnounced
      tone="heat"
      icon="cloud-off"
      title={t(errorCode === 'remoteUnreachable' ? 'setup:notAnswering' : `errors:${errorCode}`)}
      message={getConnectionAdvice(errorCode, { systemName, adapter: config?.adapter ?? null }, t)}
      note={
        fetchedAt === null ? undefined : t('connection.lastUpdated', { time: formatTimestamp(fetchedAt) })
      }
      action={retry}
      secondaryAction={openSetup}
    />
  );
}
