import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useAccountTime } from '../../context/TimeContext';
import { getRequestTarget } from '../../services/files/getRequestTarget';
import { requireCompletedSync } from '../../sync/requireCompletedSync';
import { useRequest } from '../feedback/useRequest';
import { useShowError } from '../feedback/useShowError';

interface DataExport {
  isExporting: boolean;
  /** Sends pending mutations first, so that the archive holds them, and then opens the share sheet. */
  exportData: () => void;
}

export function useDataExport(): DataExport {
  const { files } = useServices();
  const session = useSession();
  const { today } = useAccountTime();
  const { isBusy, startRequest } = useRequest(useShowError());

  async function shareArchive(): Promise<void> {
    await requireCompletedSync(session.engine);
    const archive = await files.downloadFile({
      ...getRequestTarget(session, '/me/export'),
      userId: session.userId,
      name: `weeklane-export-${today}.zip`,
      mimeType: 'application/zip',
    });
    await files.shareFile(archive);
  }

  return { isExporting: isBusy, exportData: () => startRequest(shareArchive) };
}
