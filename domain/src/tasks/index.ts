export * from './taskPlacement';
export * from './taskQueries';
export * from './taskSchemas';
export * from './taskWrites';
