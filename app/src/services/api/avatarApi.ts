import { avatarResponseSchema } from '@weeklane/domain';
import type { Session } from '../../store/Session';
import type { FileService, LocalFile } from '../files/FileServices';
import { getRequestTarget } from '../files/getRequestTarget';
import type { ApiClient } from './apiClient';

const AVATAR_PATH = '/me/avatar';

export async function uploadAvatar(files: FileService, session: Session, file: LocalFile): Promise<void> {
  const target = getRequestTarget(session, AVATAR_PATH);
  await files.uploadFile({ ...target, method: 'PUT', file, responseSchema: avatarResponseSchema });
}

export async function deleteAvatar(api: ApiClient): Promise<void> {
  await api.delete(AVATAR_PATH);
}
