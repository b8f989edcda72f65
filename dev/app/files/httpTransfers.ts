import { createApiClient, parseResponse } from '@weeklane/app/src/services/api/apiClient';
import type { DownloadRequest, UploadRequest } from '@weeklane/app/src/services/files/FileServices';

const NO_TIMEOUT = 0;

export async function sendMultipartBody<Body>(request: UploadRequest<Body>, data: unknown): Promise<Body> {
  const { url, method = 'POST', headers, signal, onProgress } = request;
  const response = await createApiClient(url).request({
    url,
    method,
    headers,
    data,
    signal,
    timeout: NO_TIMEOUT,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return parseResponse(request.responseSchema, response);
}

export async function downloadBytes({ url, headers }: DownloadRequest): Promise<Uint8Array<ArrayBuffer>> {
  const options = { headers, responseType: 'arraybuffer', timeout: NO_TIMEOUT } as const;
  const response = await createApiClient(url).get<ArrayBuffer>(url, options);
  return new Uint8Array(response.data);
}
