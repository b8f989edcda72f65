export * from './notificationSchemas';
