import type { ChlorinatorReading } from '../../../domain/equipment';
import { toReading } from '../../readingRange';
import type { PayloadReader } from '../PayloadReader';
import { encodeControllerPayload, type Request } from './request';

const SALT_PPM_PER_UNIT = 50;
const SUPER_CHLORINATION_BIT = 0x1;

export const CHLORINATOR_STATUS_REQUEST: Request<ChlorinatorReading> = {
  messageId: 12572,
  payload: encodeControllerPayload(),
  decodeResponse: decodeChlorinatorStatus,
};

function decodeChlorinatorStatus(reader: PayloadReader): ChlorinatorReading {
  reader.skipBytes(8); // "Installed" and status: both are also set on systems without a chlorinator
  const poolOutputPercent = toReading('outputPercent', reader.readUint32());
  const spaOutputPercent = toReading('outputPercent', reader.readUint32());
  const saltPpm = toReading('saltPpm', reader.readUint32() * SALT_PPM_PER_UNIT);
  const isSuperChlorinating = (reader.readUint32() & SUPER_CHLORINATION_BIT) !== 0;
  return { saltPpm, poolOutputPercent, spaOutputPercent, isSuperChlorinating };
}
