import { DefinedZone } from './DefinedZone';
import { createIanaZone, type IcsZone } from './IcsZone';
import { parseZoneDefinition } from './parseZoneDefinition';
import { findZoneByLabel, findZoneByName } from './zoneNames';

/** Returns the same object for the same `tzid`, which is undefined for a floating value. */
export type ZoneResolver = (tzid: string | undefined) => IcsZone;

/** `timeZoneSections` holds the content lines of each VTIMEZONE of one calendar. */
export function createZoneResolver(timeZoneSections: string[][], accountTimeZone: string): ZoneResolver {
  const definitions = timeZoneSections.flatMap((lines) => parseZoneDefinition(lines) ?? []);
  const definitionsByTzid = new Map(definitions.map((definition) => [definition.timeZone.tzid, definition]));
  const zonesByTzid = new Map([['', createIanaZone(accountTimeZone, 'floating')]]);

  /** A standard name takes precedence over its VTIMEZONE, which often covers only the years around the export. */
  function createZone(tzid: string): IcsZone {
    const namedZone = findZoneByName(tzid);
    const definition = definitionsByTzid.get(tzid);
    if (definition && namedZone === undefined) {
      return new DefinedZone(definition, accountTimeZone);
    }
    const timeZone = namedZone ?? findZoneByLabel(tzid);
    return timeZone === undefined ? createIanaZone(accountTimeZone, 'unknown') : createIanaZone(timeZone);
  }

  return (tzid = '') => {
    const zone = zonesByTzid.get(tzid) ?? createZone(tzid);
    zonesByTzid.set(tzid, zone);
    return zone;
  };
}
