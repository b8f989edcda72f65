export * from './excerpts';
export { findNearestOccurrence, type SearchableEvent } from './searchableEvents';
export { MAX_SEARCH_MATCH_COUNT } from './findMatches';
export * from './searchDataset';
export { getSearchIndex } from './searchIndex';
export type { SearchResult, SearchResultKind } from './searchResults';
export * from './searchTerms';
