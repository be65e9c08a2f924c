import type { Endpoint } from '../../../shared/controller/transport';
import type { NjspcServer } from '../njspc/NjspcServer';
import { answerDiscoveryProbe, DISCOVERY_PORT } from '../screenlogic/discovery';
import { acceptDispatcherConnection } from '../screenlogic/dispatcher';
import type { ScreenLogicAdapter } from '../screenlogic/ScreenLogicAdapter';
import { isLocalPathDown, type SimulatorContext } from '../SimulatorContext';
import { isSameEndpoint, type Network, type NetworkDevice, type TcpRoute } from './Network';
import type { AcceptConnection } from './openConnection';

/** What an HTTP server does with bytes that are not HTTP. */
const rejectNonHttpBytes: AcceptConnection = (socket) => ({
  onData() {
    socket.write(new TextEncoder().encode('HTTP/1.1 400 Bad Request\r\nConnection: close\r\n\r\n'));
    socket.close();
  },
  onClose: () => undefined,
});

/** Maps the addresses in `context.settings` to the adapter, the dispatcher and the njsPC host. */
export function createDevice(
  context: SimulatorContext,
  network: Network,
  adapter: ScreenLogicAdapter,
  njspc: NjspcServer,
): NetworkDevice {
  const { settings, faults } = context;

  function routeLocalHost(
    endpoint: Endpoint,
    listening: Endpoint,
    accept: AcceptConnection,
  ): TcpRoute['accept'] {
    if (isLocalPathDown(context)) {
      return 'unreachable';
    }
    return endpoint.port === listening.port ? accept : 'refused';
  }

  function routeRemoteEndpoint(): TcpRoute['accept'] {
    if (faults.has('unplugged')) {
      return 'unreachable';
    }
    return faults.has('resetAfterLookup')
      ? 'refused'
      : (socket) => adapter.acceptConnection(socket, 'remote');
  }

  return {
    context,
    routeTcp(endpoint) {
      if (isSameEndpoint(endpoint, settings.dispatcher)) {
        return {
          serviceName: 'dispatcher',
          accept: (socket) => acceptDispatcherConnection(context, network, socket),
        };
      }
      if (isSameEndpoint(endpoint, settings.remoteEndpoint)) {
        return { serviceName: 'remote', accept: routeRemoteEndpoint() };
      }
      if (endpoint.host === settings.localEndpoint.host) {
        const accept: AcceptConnection = (socket) => adapter.acceptConnection(socket, 'local');
        return { serviceName: 'local', accept: routeLocalHost(endpoint, settings.localEndpoint, accept) };
      }
      if (endpoint.host === settings.njspcEndpoint.host) {
        return {
          serviceName: 'njspc',
          accept: routeLocalHost(endpoint, settings.njspcEndpoint, rejectNonHttpBytes),
        };
      }
      return null;
    },
    answerHttpRequest: (request) => njspc.answerRequest(request),
    answerDatagram(bytes, { host, port }) {
      const isAddressed =
        port === DISCOVERY_PORT && (host.endsWith('.255') || host === settings.localEndpoint.host);
      return isAddressed ? answerDiscoveryProbe(context, bytes, settings.localEndpoint) : null;
    },
  };
}
