import type { Request } from './request';

/** The response reads like "POOL: 5.2 Build 738.0 Rel" and decodes to its build number, or null. */
export const FIRMWARE_BUILD_REQUEST: Request<number | null> = {
  messageId: 8120,
  payload: new Uint8Array(0),
  decodeResponse: (reader) => {
    const buildText = /Build (\d+)/.exec(reader.readString())?.[1];
    return buildText === undefined ? null : Number(buildText);
  },
};
