export * from './inviteSchemas';
