export * from './boardSchemas';
export * from './boardSummaries';
export * from './members';
export * from './permissions';
