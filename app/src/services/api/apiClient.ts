import { DomainError, errorResponseSchema } from '@weeklane/domain';
import axios, { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { z } from 'zod';

export type ApiClient = AxiosInstance;

const DEFAULT_TIMEOUT_MS = 15_000;

/** The `statusCode` of a DomainError that no HTTP response caused. */
export const NO_RESPONSE_STATUS_CODE = 0;

/** Every failed request rejects with this. `code` is `server_unreachable` when the API sent no response. */
export class ApiError extends DomainError {
  retryAfterMs = 0;
}

/** A rejection handler for a request whose failure needs no action. It rethrows any other error. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const detail = errorResponseSchema.safeParse(error.response?.data).data?.error;
  const apiError = new ApiError(
    error.response?.status ?? NO_RESPONSE_STATUS_CODE,
    detail?.code ?? 'server_unreachable',
    detail?.message ?? error.message,
  );
  apiError.retryAfterMs = (Number(error.response?.headers['retry-after']) || 0) * 1000;
  return apiError;
}

export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, (error) => {
    throw toApiError(error);
  });
  return client;
}

/** A body that does not match, such as a Wi-Fi login page, counts as an unreachable server. */
export function parseResponse<Body>(schema: z.ZodType<Body>, response: Pick<AxiosResponse<unknown>, 'data'>): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw new ApiError(NO_RESPONSE_STATUS_CODE, 'server_unreachable', `Unexpected response: ${result.error.message}`);
  }
  return result.data;
}
