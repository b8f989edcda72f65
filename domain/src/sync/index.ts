export * from './applyMutation';
export * from './collections';
export * from './Dataset';
export * from './mergeFields';
export * from './mutationSchemas';
export * from './RowTable';
export * from './rules';
export * from './syncSchemas';
