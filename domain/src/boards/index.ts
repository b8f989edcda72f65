export * from './assignedTasks';
export * from './boardColumns';
export * from './boardSchemas';
export * from './boardSummaries';
export * from './cardMoves';
export * from './members';
export * from './permissions';
export * from './taskFilter';
