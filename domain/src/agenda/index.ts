export * from './agendaDays';
export * from './agendaTasks';
export * from './completionToggle';
export * from './DeviceEvent';
export * from './overdueDeadlines';
export * from './rangeQueries';
export * from './timeBlocks';
export * from './timelineRows';
