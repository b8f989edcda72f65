export * from './inviteCodes';
export * from './inviteSchemas';
export * from './memberLimit';
export * from './parseEmailList';
