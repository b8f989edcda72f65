import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { ToastProvider } from './src/components/overlays/ToastProvider';
import { ThemeProvider } from './src/components/providers/ThemeProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppServices } from './src/services/AppServices';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <ToastProvider>
                  <AppNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
