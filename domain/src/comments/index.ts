export * from './commentSchemas';
export * from './mentions';
