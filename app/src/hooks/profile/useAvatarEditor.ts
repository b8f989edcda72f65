import { AVATAR_SIZE_PIXELS } from '@weeklane/domain';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { deleteAvatar, uploadAvatar } from '../../services/api/avatarApi';
import type { PhotoSource } from '../../services/files/FileServices';
import { useRequest, type RequestState } from '../feedback/useRequest';

interface AvatarEditor extends Pick<RequestState, 'isBusy' | 'errorCode' | 'errorMessage'> {
  pickAvatar: (source: PhotoSource) => void;
  removeAvatar: () => void;
}

export function useAvatarEditor(onSaved: () => void): AvatarEditor {
  const session = useSession();
  const { files } = useServices();
  const showToast = useShowToast();
  const { isBusy, errorCode, errorMessage, startRequest } = useRequest();

  async function confirmChange(message: string): Promise<void> {
    await session.engine.sync();
    onSaved();
    showToast({ message });
  }

  function pickAvatar(source: PhotoSource): void {
    startRequest(async () => {
      const file = await files.pickPhoto(source, { squareSize: AVATAR_SIZE_PIXELS });
      if (file) {
        await uploadAvatar(files, session, file);
        await confirmChange('Photo updated');
      }
    });
  }

  function removeAvatar(): void {
    startRequest(async () => {
      await deleteAvatar(session.api);
      await confirmChange('Photo removed');
    });
  }

  return { isBusy, errorCode, errorMessage, pickAvatar, removeAvatar };
}
