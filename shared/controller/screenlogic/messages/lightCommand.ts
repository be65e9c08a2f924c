import type { LightShow } from '../../../domain/lightShow';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';

const LIGHT_COMMAND_CODES: Record<LightShow, number> = {
  party: 5,
  romance: 6,
  caribbean: 7,
  american: 8,
  sunset: 9,
  royal: 10,
  blue: 13,
  green: 14,
  red: 15,
  white: 16,
  magenta: 17,
};

export function createLightShowRequest(lightShow: LightShow): Request<void> {
  return createAcknowledgedRequest(12556, encodeControllerPayload(LIGHT_COMMAND_CODES[lightShow]));
}
