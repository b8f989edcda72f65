import { storageUsageSchema } from '@weeklane/domain';
import { parseResponse, type ApiClient } from './apiClient';

export async function fetchUsedStorageBytes(api: ApiClient): Promise<number> {
  return parseResponse(storageUsageSchema, await api.get('/me/storage')).usedBytes;
}

export async function requestAccountDeletion(api: ApiClient): Promise<void> {
  await api.delete('/me');
}

export async function cancelAccountDeletion(api: ApiClient): Promise<void> {
  await api.delete('/me/deletion-request');
}
