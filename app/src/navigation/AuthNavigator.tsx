import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeSignInScreen } from '../screens/auth/CodeSignInScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import type { AuthRoutes } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const AuthStack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
        <AuthStack.Screen name="SignUp" component={SignUpScreen} />
        <AuthStack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      </AuthStack.Navigator>
    </ThemedNavigationContainer>
  );
}
