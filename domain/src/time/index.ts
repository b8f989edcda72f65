export * from './durations';
export * from './localDates';
export * from './timeZoneAliases';
export * from './timeZones';
