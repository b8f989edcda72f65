import { useServices, useSessionManager } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

/** The returned function ends the session, and deletes the user's data and files from the device. */
export function useSignOut(): () => Promise<void> {
  const { files } = useServices();
  const sessionManager = useSessionManager();
  const { userId } = useSession();
  return async () => {
    await sessionManager.signOut();
    await files.deleteUserFiles(userId);
  };
}
