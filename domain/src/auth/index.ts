export * from './authSchemas';
