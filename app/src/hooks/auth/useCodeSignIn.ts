import { useSessionManager } from '../../context/ServicesContext';
import type { AuthRoutes } from '../../navigation/routes';
import { signInWithCode } from '../../services/api/authApi';
import { usePublicApi } from './usePublicApi';

export function useCodeSignIn({
  email,
  isPasswordForgotten,
}: AuthRoutes['CodeSignIn']): (code: string) => Promise<void> {
  const api = usePublicApi();
  const sessionManager = useSessionManager();

  return async (code) => {
    const auth = await signInWithCode(api, email, code);
    if (isPasswordForgotten) {
      await sessionManager.signIn(auth, 'forgotten');
    } else {
      await sessionManager.signIn(auth, auth.passwordCleared ? 'cleared' : null);
    }
  };
}
