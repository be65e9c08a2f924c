import { Banner } from '@/components/Banner';
import { LocalNetworkBanner } from '@/components/LocalNetworkBanner';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useTranslate } from '@/hooks/useTranslate';
import { getConnectionAdvice } from '@/lib/connectionAdvice';
import type { Translate } from '@/lib/i18n';
import type { PathResult } from '@/services/setup/testConnection';
import { findBody, type ControllerSnapshot, type ControllerState } from '@shared/domain/controllerState';
import type { ReactElement } from 'react';

interface ResultBannerProps {
  result: PathResult;
  /** The other path has connected, so a mismatch on this one is a conflict rather than a change of adapter. */
  hasOtherConnection: boolean;
  isAddressEdited: boolean;
}

/** The result of testing one path, and what to do about a failure. */
export function ResultBanner({
  result,
  hasOtherConnection,
  isAddressEdited,
}: ResultBannerProps): ReactElement {
  const t = useTranslate();
  const hasPermanentId = useAdapterCapability('hasPermanentId');
  switch (result.outcome) {
    case 'connected':
      return (
        <Banner
          tone="success"
          icon="check-circle"
          title={t(`setup:test.connected.${result.path}`)}
          message={
            hasOtherConnection && result.path === 'remote'
              ? t('setup:test.worksAway')
              : describeController(result.snapshot, t)
          }
          isAnnounced
        />
      );
    case 'localNetworkDenied':
      return <LocalNetworkBanner />;
    case 'adapterMismatch': {
      // Without a permanent id, adding or removing a circuit also changes the identity.
      const mayBeSameAdapter = !hasPermanentId && result.path === 'local' && !isAddressEdited;
      const advice = hasOtherConnection ? 'conflictAdvice' : 'saveAdvice';
      return (
        <Banner
          tone="heat"
          icon="alert-triangle"
          title={t(mayBeSameAdapter ? 'connection.changedTitle' : `setup:otherAdapter.${result.path}`)}
          message={t(`setup:otherAdapter.${mayBeSameAdapter ? 'changedAdvice' : advice}`)}
          isAnnounced
        />
      );
    }
    default: {
      const { path, outcome, settings, expectedAdapter } = result;
      if (outcome === 'passwordMissing' && hasOtherConnection) {
        return (
          <Banner
            tone="primary"
            icon="key"
            title={t('setup:passwordHint.title')}
            message={t('setup:passwordHint.message')}
            isAnnounced
          />
        );
      }
      const systemName = path === 'remote' ? settings.systemName : '';
      const advice = getConnectionAdvice(outcome, { systemName, adapter: expectedAdapter }, t);
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t(`errors:${outcome}`)}
          message={advice}
          isAnnounced
        />
      );
    }
  }
}

function describeController(snapshot: ControllerSnapshot, t: Translate): string {
  if (snapshot.status !== 'ready') {
    return t(`connection.${snapshot.status}Title`);
  }
  const count = snapshot.circuits.length;
  return `${snapshot.model} · ${t(`setup:test.equipment.${getBodiesKey(snapshot)}`, { count })}`;
}

function getBodiesKey(state: ControllerState): 'poolAndSpa' | 'pool' | 'spa' | 'none' {
  if (!findBody(state, 'pool')) {
    return findBody(state, 'spa') ? 'spa' : 'none';
  }
  return findBody(state, 'spa') && !state.hasDualSetpoints ? 'poolAndSpa' : 'pool';
}
