export * from './inbox';
export * from './notificationDrafts';
export * from './notificationSchemas';
export * from './upcomingAlerts';
