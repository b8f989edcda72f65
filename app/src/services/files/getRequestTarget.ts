import type { ApiClient } from '../api/apiClient';

export interface RequestTarget {
  url: string;
  headers: Record<string, string>;
}

/** The URL and headers for a transfer that a native module makes instead of `session.api`. */
export function getRequestTarget(session: { api: ApiClient; token: string }, path: string): RequestTarget {
  return { url: session.api.getUri({ url: path }), headers: { Authorization: `Bearer ${session.token}` } };
}
