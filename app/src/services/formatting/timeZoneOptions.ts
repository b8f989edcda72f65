import { rawTimeZones } from '@vvo/tzdb';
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

/** Matches large cities, countries and zone names. An option is titled with the city that matched. */
export function searchTimeZones(query: string, selectedTimeZone: string): TimeZoneOption[] {
  const foldedQuery = foldText(query.trim());
  const options = rawTimeZones.flatMap(({ name, mainCities, group, countryName, alternativeName }) => {
    const description = `${countryName} · ${alternativeName}`;
    const cityNames = [getTimeZoneCity(name), ...mainCities, ...group.map(getTimeZoneCity)];
    const matchingCity = cityNames.find((cityName) => foldText(cityName).includes(foldedQuery));
    const isMatch = matchingCity !== undefined || foldText(`${description} ${name}`).includes(foldedQuery);
    return isMatch ? [{ timeZone: name, cityName: matchingCity ?? getTimeZoneCity(name), description }] : [];
  });
  if ('utc'.startsWith(foldedQuery)) {
    options.push({ timeZone: 'UTC', cityName: 'UTC', description: 'Coordinated Universal Time' });
  }
  return options.sort(
    (left, right) =>
      Number(right.timeZone === selectedTimeZone) - Number(left.timeZone === selectedTimeZone) ||
      compareStrings(left.cityName, right.cityName),
  );
}
