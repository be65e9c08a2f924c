import { getZoneOffsetMs } from './clockZone';

/**
 * The IANA zones that the owner can choose from, most likely first. Hermes has no Intl.supportedValuesOf, and rejects
 * a name that is newer than the phone's system, so these are old names that cover every inhabited offset and rule.
 */
export const TIME_ZONES = [
  ...['America/Los_Angeles', 'America/Phoenix', 'America/Denver', 'America/Chicago', 'America/New_York'],
  ...['Pacific/Honolulu', 'America/Anchorage', 'America/Puerto_Rico', 'America/Vancouver', 'America/Regina'],
  ...['America/Toronto', 'America/Halifax', 'America/St_Johns', 'America/Mazatlan', 'America/Mexico_City'],
  ...['America/Cancun', 'America/Bogota', 'America/Santiago', 'America/Sao_Paulo', 'Atlantic/Azores'],
  ...['Europe/London', 'Europe/Lisbon', 'Atlantic/Canary', 'Europe/Paris', 'Europe/Madrid', 'Europe/Athens'],
  ...['Europe/Istanbul', 'Africa/Dakar', 'Africa/Casablanca', 'Africa/Lagos', 'Africa/Johannesburg'],
  ...['Africa/Cairo', 'Asia/Jerusalem', 'Asia/Riyadh', 'Asia/Dubai', 'Asia/Karachi', 'Asia/Kolkata'],
  ...['Asia/Dhaka', 'Asia/Bangkok', 'Asia/Singapore', 'Asia/Tokyo', 'Australia/Perth', 'Australia/Darwin'],
  ...['Australia/Adelaide', 'Australia/Sydney', 'Australia/Brisbane', 'Pacific/Noumea', 'Pacific/Auckland'],
  ...['Pacific/Fiji', 'Pacific/Tahiti', 'America/Tijuana', 'America/Martinique', 'America/Buenos_Aires'],
  ...['Indian/Reunion', 'Pacific/Guam', 'Atlantic/Cape_Verde', 'Asia/Gaza', 'Asia/Tehran', 'Asia/Kabul'],
  ...['Asia/Kathmandu', 'Asia/Rangoon', 'America/Adak', 'America/Godthab', 'America/Miquelon'],
  ...['America/Noronha', 'Australia/Eucla', 'Australia/Lord_Howe', 'Pacific/Norfolk', 'Pacific/Chatham'],
  ...['Pacific/Apia', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Pacific/Marquesas', 'Pacific/Gambier'],
  ...['Pacific/Pitcairn', 'Pacific/Easter'],
];

/** Returns the first of `timeZones` whose offset from UTC at `epochMs` is `utcOffsetMs`. */
export function findZoneByOffset(
  timeZones: string[],
  utcOffsetMs: number,
  epochMs: number,
): string | undefined {
  return timeZones.find((timeZone) => getZoneOffsetMs(epochMs, timeZone) === utcOffsetMs);
}

/** Orders `timeZones` from west to east, without duplicates. */
export function sortTimeZones(timeZones: string[], epochMs: number): string[] {
  return [...new Set(timeZones)].sort(
    (first, second) => getZoneOffsetMs(epochMs, first) - getZoneOffsetMs(epochMs, second),
  );
}
