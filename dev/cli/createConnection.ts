import type { AxiosInstance } from 'axios';
import type { OpenedClient } from '../../shared/controller/ControllerClient';
import { ControllerConnection } from '../../shared/controller/ControllerConnection';
import { openLocalAdapter, openWithPortFallback } from '../../shared/controller/openLocalAdapter';
import { openRemoteScreenLogic } from '../../shared/controller/screenlogic/openScreenLogic';
import type { ConnectTcp, Endpoint } from '../../shared/controller/transport';
import type { AdapterInfo } from '../../shared/domain/adapter';
import { SCREENLOGIC_PORT } from '../../shared/domain/input/address';
import type { Destination } from './parseCommandLine';

export interface Network {
  connectTcp: ConnectTcp;
  http: AxiosInstance;
  dispatcher: Endpoint;
}

/** The first attempt accepts any adapter and is not retried. After a drop, only that adapter is accepted. */
export function createConnection(destination: Destination, network: Network): ControllerConnection {
  let adapter: AdapterInfo | null = null;
  let port = destination.path === 'local' ? destination.port : null;

  const openAdapter = async (signal: AbortSignal): Promise<OpenedClient> => {
    const expectedAdapterId = adapter?.adapterId ?? null;
    const options = { ...network, password: destination.password, expectedAdapterId, signal };
    if (destination.path === 'remote') {
      return openRemoteScreenLogic({ ...options, systemName: destination.systemName });
    }
    const openPort = (candidatePort: number): Promise<OpenedClient> => {
      const endpoint = { host: destination.host, port: candidatePort };
      return openLocalAdapter({ ...options, endpoint, adapterType: adapter?.adapterType ?? null });
    };
    if (port !== null) {
      return openPort(port);
    }
    const opened = await openWithPortFallback(SCREENLOGIC_PORT, openPort);
    port = opened.port;
    return opened;
  };

  return new ControllerConnection({
    openClient: async (signal) => {
      const opened = await openAdapter(signal);
      adapter = opened.client.adapter;
      return { ...opened, path: destination.path };
    },
    shouldRetry: (error) => adapter !== null && error.code !== 'passwordRejected',
  });
}
