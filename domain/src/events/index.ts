export * from './eventDaySpan';
export * from './eventForm';
export * from './eventIndex';
export * from './eventOccurrences';
export * from './eventSchemas';
export * from './eventTimes';
export * from './localEventTimes';
export * from './quickEventTimes';
