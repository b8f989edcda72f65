export * from './accountErasure';
export * from './profileWrites';
export * from './userSchemas';
export * from './workingHours';
