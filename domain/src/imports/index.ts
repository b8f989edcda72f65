export * from './importSchemas';
