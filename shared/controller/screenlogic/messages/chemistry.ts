import { encodeControllerPayload, type Request } from './request';

const ALARM_FLAGS_OFFSET = 37;

export const ALARM_FLAGS = {
  noFlow: 0x01,
  phHigh: 0x02,
  phLow: 0x04,
  orpHigh: 0x08,
  orpLow: 0x10,
  phTankEmpty: 0x20,
  orpTankEmpty: 0x40,
  probeFault: 0x80,
} as const;

/** The response decodes to a mask of ALARM_FLAGS. The status already has the readings. */
export const ALARM_FLAGS_REQUEST: Request<number> = {
  messageId: 12592,
  payload: encodeControllerPayload(),
  decodeResponse: (reader) => {
    reader.skipBytes(ALARM_FLAGS_OFFSET);
    return reader.readUint8();
  },
};
