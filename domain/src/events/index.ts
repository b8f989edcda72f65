export * from './eventIndex';
export * from './eventOccurrences';
export * from './eventSchemas';
export * from './eventTimes';
