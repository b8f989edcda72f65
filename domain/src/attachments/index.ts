export * from './attachmentSchemas';
export * from './uploadLimits';
