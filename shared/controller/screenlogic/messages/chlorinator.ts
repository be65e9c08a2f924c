import type { ChlorinatorSettings } from '../../../domain/equipment/chlorinator';
import type { ChlorinatorStatus } from '../../chlorinatorStatus';
import type { PayloadReader } from '../PayloadReader';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';

const SALT_PPM_PER_UNIT = 50;
const SUPER_CHLORINATION_BIT = 0x1;

export const CHLORINATOR_STATUS_REQUEST: Request<ChlorinatorStatus> = {
  messageId: 12572,
  payload: encodeControllerPayload(),
  decodeResponse: decodeChlorinatorStatus,
};

export function createSetChlorinatorRequest(settings: ChlorinatorSettings): Request<void> {
  const payload = encodeControllerPayload(
    settings.poolOutputPercent,
    settings.spaOutputPercent,
    settings.isSuperChlorinating ? 1 : 0,
    settings.superChlorinationHours,
  );
  return createAcknowledgedRequest(12576, payload);
}

function decodeChlorinatorStatus(reader: PayloadReader): ChlorinatorStatus {
  reader.skipBytes(8); // "Installed" and status: both are also set on systems without a chlorinator
  return {
    poolOutputPercent: reader.readUint32(),
    spaOutputPercent: reader.readUint32(),
    saltPpm: reader.readUint32() * SALT_PPM_PER_UNIT,
    isSuperChlorinating: (reader.readUint32() & SUPER_CHLORINATION_BIT) !== 0,
    superChlorinationHours: reader.readUint32(),
  };
}
