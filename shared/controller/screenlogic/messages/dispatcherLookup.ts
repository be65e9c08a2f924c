import { isIpv4Address } from '../../../domain/input/address';
import { ControllerError } from '../../ControllerError';
import type { Endpoint } from '../../transport';
import { concatBytes, encodeString } from '../payloadEncoding';
import type { PayloadReader } from '../PayloadReader';
import type { Request } from './request';

export interface RemoteRoute {
  endpoint: Endpoint;
  /** The licence is valid, and the port is open or a relay is in use. */
  isReportedReachable: boolean;
}

/** The response decodes to null when the dispatcher has no address for `systemName`. */
export function createLookupRequest(systemName: string): Request<RemoteRoute | null> {
  const encodedName = encodeString(systemName);
  return { messageId: 18003, payload: concatBytes(encodedName, encodedName), decodeResponse: decodeLookup };
}

function decodeLookup(reader: PayloadReader): RemoteRoute | null {
  const isFound = reader.readUint8() !== 0;
  if (!isFound) {
    return null;
  }
  const isLicensed = reader.readUint8() !== 0;
  const host = reader.readString();
  const port = reader.readUint16();
  const isPortOpen = reader.readUint8() !== 0;
  const isRelayInUse = reader.readUint8() !== 0;
  if (host === '' || host === '0.0.0.0' || port === 0) {
    return null;
  }
  if (!isIpv4Address(host)) {
    throw new ControllerError('protocolError', 'The host in the lookup response is not an IPv4 address');
  }
  return { endpoint: { host, port }, isReportedReachable: isLicensed && (isPortOpen || isRelayInUse) };
}
