import { isValidTimeZone, MINUTE_MS, MINUTES_PER_HOUR, toWallClockMs } from '@weeklane/domain';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

/** CLDR's territory code for the principal IANA zone of a Windows zone. */
const DEFAULT_TERRITORY = '001';

const ZONES_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === DEFAULT_TERRITORY).map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);

/** One IANA zone for each set of rules in current use. */
export const PRINCIPAL_TIME_ZONES = [...ZONES_BY_WINDOWS_NAME.values()];

const ZONES_BY_CITY = new Map(Intl.supportedValuesOf('timeZone').map((timeZone) => [getCity(timeZone), timeZone]));

function getCity(path: string): string {
  return path
    .slice(path.lastIndexOf('/') + 1)
    .replaceAll('_', ' ')
    .trim()
    .toLowerCase();
}

function getStandardOffsetMs(timeZone: string): number {
  const year = new Date().getUTCFullYear();
  const januaryAndJuly = [Date.UTC(year, 0), Date.UTC(year, 6)];
  return Math.min(...januaryAndJuly.map((epochMs) => toWallClockMs(epochMs, timeZone) - epochMs));
}

function findZoneByOffset(label: string): string | undefined {
  const [, sign, hours, minutes = '00'] = /(?:UTC|GMT) ?([+-])(\d\d?)[:.]?(\d\d)?/.exec(label) ?? [];
  if (hours === undefined) {
    return undefined;
  }
  if (minutes === '00') {
    // The sign in an Etc name is inverted.
    return [`Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`].find(isValidTimeZone);
  }
  const offsetMs = (sign === '+' ? 1 : -1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) * MINUTE_MS;
  return PRINCIPAL_TIME_ZONES.find((timeZone) => getStandardOffsetMs(timeZone) === offsetMs);
}

/** Resolves an IANA name such as Europe/Berlin or a Windows name such as W. Europe Standard Time. */
export function findZoneByName(tzid: string): string | undefined {
  return tzid.includes('/') && isValidTimeZone(tzid) ? tzid : ZONES_BY_WINDOWS_NAME.get(tzid.toLowerCase());
}

/**
 * Resolves a TZID that only describes its zone: "CET", "/mozilla.org/20070129_1/Europe/Berlin",
 * "(UTC+01:00) Amsterdam, Berlin", "(UTC-05:00) Eastern Time (US & Canada)" or "GMT+0200".
 */
export function findZoneByLabel(label: string): string | undefined {
  if (isValidTimeZone(label)) {
    return label;
  }
  const zonesOfParts = label.split(/[(),]/).map((part) => {
    const windowsName = part.trim().replace(/ Time$/, ' Standard Time');
    return ZONES_BY_CITY.get(getCity(part)) ?? findZoneByName(windowsName);
  });
  // The last match is preferred to the first, which is the offset in "(UTC) Dublin, Edinburgh, Lisbon, London".
  return zonesOfParts.findLast((timeZone) => timeZone !== undefined) ?? findZoneByOffset(label);
}
