import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

export const SCREENLOGIC_PORT = 80;
export const NJSPC_PORT = 4200;

const MAX_INPUT_LENGTH = 300;
const MAX_HOST_NAME_LENGTH = 253;
const MAX_PORT = 65_535;
const MAX_OCTET = 255;
const FIRST_MULTICAST_OCTET = 224;
const HOST_LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;

export type PortErrorCode = 'portInvalid';
export type AddressErrorCode =
  | 'addressEmpty'
  | 'addressTooLong'
  /** Digits and dots, but not four numbers. */
  | 'addressOctetCount'
  | 'addressOctetRange'
  | 'addressHttps'
  | 'addressInvalid'
  | PortErrorCode;

export interface TypedAddress {
  /** A dotted-decimal IPv4 address or a lower-case host name. */
  host: string;
  /** Null unless the text included ":port". */
  port: number | null;
}

/** Accepts an IPv4 address or a host name, with optional "http://", ":port" and trailing slash. */
export function parseAddress(text: string): ParseResult<TypedAddress, AddressErrorCode> {
  if (text.length > MAX_INPUT_LENGTH) {
    return { isValid: false, error: 'addressTooLong' };
  }
  const address = normalizeTypedText(text).toLowerCase();
  if (address.startsWith('https://')) {
    return { isValid: false, error: 'addressHttps' };
  }
  const authority = /^http:\/\/([^/?#]*)/.exec(address)?.[1] ?? address.replace(/\/+$/, '');
  const [hostText = '', portText, ...otherParts] = authority.split(':');
  if (otherParts.length > 0 || authority.includes('/')) {
    return { isValid: false, error: 'addressInvalid' };
  }
  const host = parseHost(hostText);
  if (!host.isValid) {
    return host;
  }
  if (portText === undefined) {
    return { isValid: true, value: { host: host.value, port: null } };
  }
  const port = parsePort(portText);
  return port.isValid ? { isValid: true, value: { host: host.value, port: port.value } } : port;
}

export function parsePort(text: string): ParseResult<number, PortErrorCode> {
  const digits = text.length > MAX_INPUT_LENGTH ? '' : normalizeTypedText(text);
  const port = Number(digits);
  const isValid = /^\d+$/.test(digits) && port >= 1 && port <= MAX_PORT;
  return isValid ? { isValid, value: port } : { isValid, error: 'portInvalid' };
}

/** Matches canonical dotted-decimal notation only: a resolver may read a leading zero as octal. */
export function isIpv4Address(text: string): boolean {
  const octets = text.split('.');
  return (
    octets.length === 4 && octets.every((octet) => /^(0|[1-9]\d*)$/.test(octet) && Number(octet) <= MAX_OCTET)
  );
}

function parseHost(text: string): ParseResult<string, AddressErrorCode> {
  // A French decimal keypad has a comma in place of the dot, and a CJK keyboard has U+3002.
  const labels = text
    .trim()
    .replace(/[.,\u3002]$/, '')
    .split(/[.,\u3002]/)
    .map((label) => label.trim());
  const host = labels.join('.');
  if (host === '') {
    return { isValid: false, error: 'addressEmpty' };
  }
  if (/^[\d.]+$/.test(host)) {
    return parseOctets(labels);
  }
  if (host.length > MAX_HOST_NAME_LENGTH) {
    return { isValid: false, error: 'addressTooLong' };
  }
  // "192.168.l.20" and "192.168.1.2O" are mistyped addresses, not host names.
  const isMistypedAddress = /(^|\.)(\d+|0x[0-9a-f]*)$|^(\d+\.){3}[^.]*$/.test(host);
  const isValid = !isMistypedAddress && labels.every((label) => HOST_LABEL_PATTERN.test(label));
  return isValid ? { isValid, value: host } : { isValid, error: 'addressInvalid' };
}

/** Reads each label as decimal, because routers display addresses such as "192.168.001.020". */
function parseOctets(labels: string[]): ParseResult<string, AddressErrorCode> {
  if (labels.length !== 4 || labels.includes('')) {
    return { isValid: false, error: 'addressOctetCount' };
  }
  const octets = labels.map(Number);
  if (octets.some((octet) => octet > MAX_OCTET)) {
    return { isValid: false, error: 'addressOctetRange' };
  }
  const [firstOctet = 0] = octets;
  const isUnicast = firstOctet > 0 && firstOctet < FIRST_MULTICAST_OCTET;
  return isUnicast ? { isValid: true, value: octets.join('.') } : { isValid: false, error: 'addressInvalid' };
}
