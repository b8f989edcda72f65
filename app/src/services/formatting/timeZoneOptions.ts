import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { compareStrings, foldText } from '@weeklane/domain';

export interface TimeZoneOption {
  timeZone: string;
  cityName: string;
  /** The country and the zone's common name. */
  description: string;
}

/** "America/New_York" gives "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** tzdb lists one zone for each group with the same rules, but a device can report another, such as America/Detroit. */
function listTimeZones(selectedTimeZone: string): RawTimeZone[] {
  const isListed = rawTimeZones.some(({ name }) => name === selectedTimeZone);
  const groupZone = rawTimeZones.find(({ group }) => group.includes(selectedTimeZone));
  if (isListed || !groupZone || selectedTimeZone === 'UTC') {
    return rawTimeZones;
  }
  return [...rawTimeZones, { ...groupZone, name: selectedTimeZone, mainCities: [], group: [] }];
}

/**
 * Matches large cities, countries and zone names. An option is titled with the city that matched.
 * The selected zone comes first, then the cities that start with `query`.
 */
export function searchTimeZones(query: string, selectedTimeZone: string): TimeZoneOption[] {
  const foldedQuery = foldText(query.trim());
  const options = listTimeZones(selectedTimeZone).flatMap(({ name, mainCities, group, ...zone }) => {
    const description = `${zone.countryName} · ${zone.alternativeName}`;
    const cityNames = [getTimeZoneCity(name), ...mainCities, ...group.map(getTimeZoneCity)];
    const matchingCity = cityNames.find((cityName) => foldText(cityName).includes(foldedQuery));
    const isMatch = matchingCity !== undefined || foldText(`${description} ${name}`).includes(foldedQuery);
    return isMatch ? [{ timeZone: name, cityName: matchingCity ?? getTimeZoneCity(name), description }] : [];
  });
  if ('utc'.startsWith(foldedQuery)) {
    options.push({ timeZone: 'UTC', cityName: 'UTC', description: 'Coordinated Universal Time' });
  }

  function getRank({ timeZone, cityName }: TimeZoneOption): number {
    if (timeZone === selectedTimeZone) {
      return 0;
    }
    return foldText(cityName).startsWith(foldedQuery) ? 1 : 2;
  }

  return options.sort((left, right) => getRank(left) - getRank(right) || compareStrings(left.cityName, right.cityName));
}
