export * from './planLimits';
export * from './planSchemas';
