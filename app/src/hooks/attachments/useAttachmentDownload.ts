import { useNavigation } from '@react-navigation/native';
import type { Attachment } from '@weeklane/domain';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { LocalFile } from '../../services/files/FileServices';
import { getRequestTarget } from '../../services/files/getRequestTarget';
import { useRequest } from '../feedback/useRequest';
import { useShowError } from '../feedback/useShowError';

interface AttachmentDownload {
  isDownloading: boolean;
  openFile: () => void;
  shareFile: () => void;
}

export function useAttachmentDownload({ id, fileName, mimeType }: Attachment): AttachmentDownload {
  const navigation = useNavigation();
  const session = useSession();
  const { files } = useServices();
  const request = useRequest(useShowError());

  /** A download that ends after the user has left the screen is only cached. */
  function startDownload(presentFile: (file: LocalFile) => Promise<void>): void {
    request.startRequest(async () => {
      const target = getRequestTarget(session, `/attachments/${id}`);
      const file = await files.downloadFile({
        ...target,
        userId: session.userId,
        cacheKey: id,
        name: fileName,
        mimeType,
      });
      if (navigation.isFocused()) {
        await presentFile(file);
      }
    });
  }

  return {
    isDownloading: request.isBusy,
    openFile: () => startDownload((file) => files.openFile(file)),
    shareFile: () => startDownload((file) => files.shareFile(file)),
  };
}
