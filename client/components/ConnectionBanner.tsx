import { useConnection } from '@/hooks/useConnection';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { Banner } from './Banner';
import { ConnectionErrorBanner } from './ConnectionErrorBanner';
import { LocalNetworkBanner } from './LocalNetworkBanner';
import { WriteReportSpacer } from './WriteReportCards';

const NOT_READY_ICONS = { synchronizing: 'refresh-cw', service: 'tool' } as const;

/** Says why the controller cannot be controlled, or cannot be reached locally. Renders nothing otherwise. */
export function ConnectionBanner(): ReactElement {
  const t = useTranslate();
  const errorCode = useConnection(({ status }) => (status.phase === 'offline' ? status.error.code : null));
  const controllerStatus = useConnection((connection) => connection.controllerStatus);
  const isLocalNetworkDenied = useConnection((connection) => connection.isLocalNetworkDenied);
  return (
    <>
      {errorCode ? <WriteReportSpacer /> : null}
      {errorCode ? <ConnectionErrorBanner errorCode={errorCode} /> : null}
      {controllerStatus && controllerStatus !== 'ready' ? (
        <Banner
          isAnnounced
          tone={controllerStatus === 'service' ? 'heat' : 'primary'}
          icon={NOT_READY_ICONS[controllerStatus]}
          title={t(`connection.${controllerStatus}Title`)}
          message={t(`connection.${controllerStatus}Message`)}
        />
      ) : null}
      {isLocalNetworkDenied ? <LocalNetworkBanner /> : null}
    </>
  );
}
