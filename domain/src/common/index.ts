export * from './convertHtmlToText';
export * from './deriveId';
export * from './DomainError';
export * from './fieldSchemas';
export * from './memoizeByReference';
export * from './positions';
export * from './rowLimits';
export * from './text';
