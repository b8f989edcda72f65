import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Slides up like a modal. A native iOS modal would cover the app's sheets and toasts. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 280 };
