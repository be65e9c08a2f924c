import { createAcknowledgedRequest } from './request';

export const PING_REQUEST = createAcknowledgedRequest(16, new Uint8Array(0));
