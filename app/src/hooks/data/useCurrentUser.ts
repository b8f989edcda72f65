import type { User } from '@weeklane/domain';
import { useSession } from '../../context/SessionContext';
import { useData } from './useData';

export function useCurrentUser(): User {
  const { userId } = useSession();
  const user = useData((data) => data.users.get(userId));
  if (!user) {
    throw new Error(`The replica has no users row for userId=${userId}`);
  }
  return user;
}
