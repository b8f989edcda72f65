export * from './accountErasure';
export * from './profileWrites';
export * from './requireUserRow';
export * from './userSchemas';
export * from './workingHours';
