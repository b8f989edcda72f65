import { deletedTaskListSchema, type DeletedTask } from '@weeklane/domain';
import { parseResponse, type ApiClient } from './apiClient';

export async function fetchDeletedTasks(api: ApiClient, boardId: string): Promise<DeletedTask[]> {
  return parseResponse(deletedTaskListSchema, await api.get(`/boards/${boardId}/deleted-tasks`));
}
