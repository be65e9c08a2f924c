import ipaddr from 'ipaddr.js';
import { isIPv4 } from 'node:net';

/**
 * The dispatcher's reply is unauthenticated and always holds a dotted IPv4 address. Any other form, such as a host
 * name or an octal number, could resolve to a private address and is refused.
 */
export function isPublicAddress(host: string): boolean {
  return isIPv4(host) && ipaddr.parse(host).range() === 'unicast';
}
