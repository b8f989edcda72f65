export * from './agendaDays';
export * from './rangeQueries';
