export * from './deletedTasks';
export * from './dueDates';
export * from './taskPlacement';
export * from './taskQueries';
export * from './taskRecurrence';
export * from './taskSchemas';
export * from './taskWrites';
