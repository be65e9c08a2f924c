import axios from 'axios';
import type { BridgeClient } from '../simulator/bridge/createBridgeClient';
import { waitForAbort } from '../simulator/network/Network';
import type { PreviewNetwork } from './PreviewNetwork';

/** Limits `client` to the hosts that `network` reaches at the time of each call. */
export function restrictToNetwork(client: BridgeClient, network: PreviewNetwork): BridgeClient {
  return {
    dispatcher: client.dispatcher,
    connectTcp: (endpoint, handlers, signal) =>
      network.canReach(endpoint.host) ? client.connectTcp(endpoint, handlers, signal) : waitForAbort(signal),
    httpAdapter: (request) =>
      network.canReach(new URL(axios.getUri(request)).hostname)
        ? client.httpAdapter(request)
        : Promise.reject(new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, request)),
    openUdpSocket: (onDatagram) =>
      client.openUdpSocket((bytes, sourceHost) => network.isOnHomeSubnet() && onDatagram(bytes, sourceHost)),
    browseHttpAdapters: (onFound, signal) =>
      client.browseHttpAdapters((adapter) => network.isOnHomeSubnet() && onFound(adapter), signal),
  };
}
