export * from './userSchemas';
export * from './profileWrites';
