import {
  mutationResponseSchema,
  syncPageSchema,
  type Mutation,
  type MutationResult,
  type SyncPage,
} from '@weeklane/domain';
import { parseResponse, type ApiClient } from '../services/api/apiClient';

/** Both methods reject with an ApiError. */
export interface SyncTransport {
  pushMutations(mutations: Mutation[], signal: AbortSignal): Promise<MutationResult[]>;
  pullPage(cursor: string | null, signal: AbortSignal): Promise<SyncPage>;
}

const SYNC_TIMEOUT_MS = 60_000;
const MAX_QUERY_CURSOR_LENGTH = 2000;

export function createHttpTransport(api: ApiClient): SyncTransport {
  return {
    async pushMutations(mutations, signal) {
      const response = await api.post('/mutations', { mutations }, { signal, timeout: SYNC_TIMEOUT_MS });
      return parseResponse(mutationResponseSchema, response).results;
    },
    async pullPage(since, signal) {
      const options = { signal, timeout: SYNC_TIMEOUT_MS };
      const response =
        since && since.length > MAX_QUERY_CURSOR_LENGTH
          ? await api.post('/sync', { since }, options)
          : await api.get('/sync', { ...options, params: { since } });
      return parseResponse(syncPageSchema, response);
    },
  };
}
