export * from './days/agendaDays';
export * from './agendaItems';
export * from './agendaTasks';
export * from './completionToggle';
export * from './DeviceEvent';
export * from './overdueDeadlines';
export * from './timeBlocks';
export * from './timelineRows';
