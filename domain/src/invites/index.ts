export * from './inviteCodes';
export * from './inviteSchemas';
