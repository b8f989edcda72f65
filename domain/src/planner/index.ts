export * from './freeTime/availability';
export * from './estimates';
export * from './freeTime/freeSlots';
export * from './plannerQueries';
export * from './planWeek';
export * from './taskBlocks';
