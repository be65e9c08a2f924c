import type { IncomingHttpHeaders } from 'node:http';
import { isIPv4 } from 'node:net';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

function getHostname(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname : '';
}

/** Another site can point its own name at this machine, so only localhost and IP addresses are served. */
export function isHostAllowed({ host }: IncomingHttpHeaders): boolean {
  const hostname = getHostname(`http://${host}`);
  return hostname === 'localhost' || isIPv4(hostname);
}

/** True for the console's own page, and for clients that are not browsers. */
export function isSameOrigin({ host, origin }: IncomingHttpHeaders): boolean {
  return origin === undefined || origin === `http://${host}`;
}

/** True also for a page from another port of this machine, such as the preview. */
export function isSameMachine({ host, origin }: IncomingHttpHeaders): boolean {
  return (
    origin === undefined ||
    [...LOOPBACK_HOSTNAMES, getHostname(`http://${host}`)].includes(getHostname(origin))
  );
}
