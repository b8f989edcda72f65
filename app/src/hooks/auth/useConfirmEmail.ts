import type { EmailChangeRequest } from '@weeklane/domain';
import { useSession } from '../../context/SessionContext';
import { confirmEmail } from '../../services/api/authApi';

/** The returned function verifies or changes the account's address, and resolves once the device shows the result. */
export function useConfirmEmail(): (request: EmailChangeRequest) => Promise<void> {
  const { api, engine } = useSession();
  return async (request) => {
    await confirmEmail(api, request);
    await engine.sync();
  };
}
