export * from './availability';
export * from './estimates';
export * from './freeSlots';
export * from './plannerQueries';
export * from './planWeek';
export * from './taskBlocks';
