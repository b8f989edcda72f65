import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { Session } from '../../store/Session';
import { UploadQueue } from '../../sync/uploads/UploadQueue';

const queuesBySession = new WeakMap<Session, UploadQueue>();

/** Returns the session's one queue, which UploadRunner starts. */
export function useUploadQueue(): UploadQueue {
  const session = useSession();
  const services = useServices();
  const queue = queuesBySession.get(session) ?? new UploadQueue(session, services);
  queuesBySession.set(session, queue);
  return queue;
}
