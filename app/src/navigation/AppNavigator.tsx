import type { ReactElement } from 'react';
import { TimeProvider } from '../components/providers/TimeProvider';
import { SessionContext } from '../context/SessionContext';
import { useAppStartup } from '../hooks/auth/useAppStartup';
import { useIncomingInviteLinks } from '../hooks/invites/useIncomingInviteLinks';
import { AuthNavigator } from './AuthNavigator';
import { SignedInNavigator } from './SignedInNavigator';

/** Renders nothing while the splash screen is visible. */
export function AppNavigator(): ReactElement | null {
  const sessionState = useAppStartup();
  useIncomingInviteLinks(sessionState.status !== 'loading');

  switch (sessionState.status) {
    case 'loading':
      return null;
    case 'signedOut':
      return <AuthNavigator />;
    case 'signedIn':
      return (
        <SessionContext value={sessionState.session}>
          <TimeProvider>
            <SignedInNavigator passwordPrompt={sessionState.passwordPrompt} />
          </TimeProvider>
        </SessionContext>
      );
  }
}
