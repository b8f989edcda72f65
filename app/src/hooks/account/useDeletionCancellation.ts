import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { cancelAccountDeletion } from '../../services/api/accountApi';
import { useRequest } from '../feedback/useRequest';

interface DeletionCancellation {
  isBusy: boolean;
  errorMessage: string | null;
  cancelDeletion: () => void;
}

export function useDeletionCancellation(): DeletionCancellation {
  const { api, engine } = useSession();
  const showToast = useShowToast();
  const { isBusy, errorMessage, startRequest } = useRequest();

  async function sendCancellation(): Promise<void> {
    await cancelAccountDeletion(api);
    await engine.sync();
    showToast({ message: 'Welcome back. Your account won’t be deleted.' });
  }

  return { isBusy, errorMessage, cancelDeletion: () => startRequest(sendCancellation) };
}
