export * from './agendaDays';
export * from './agendaTasks';
export * from './completionToggle';
export * from './overdueDeadlines';
export * from './rangeQueries';
export * from './timelineRows';
