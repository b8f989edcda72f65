export * from './commentSchemas';
export * from './mentions';
export * from './mentionSuggestions';
export * from './taskHistory';
export * from './toExcerpt';
