export * from './attachmentSchemas';
