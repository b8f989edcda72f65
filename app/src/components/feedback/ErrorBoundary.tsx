import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { AuthLayout } from '../auth/AuthLayout';
import { Button } from '../controls/Button';

/** "Restart" mounts the children again, which reopens the session from storage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <AuthLayout title="Something went wrong" subtitle="Everything you saved is still on this phone.">
        <Button label="Restart Weeklane" icon="refresh" onPress={() => this.setState({ hasError: false })} />
      </AuthLayout>
    );
  }
}
