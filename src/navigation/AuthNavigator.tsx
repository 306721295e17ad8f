import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { STACK_OPTIONS } from './stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import type { AuthStackParamList } from './types';

const AuthStack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator() {
  return (
    <ThemedNavigationContainer>
      <AuthStack.Navigator screenOptions={STACK_OPTIONS}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
        <AuthStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </AuthStack.Navigator>
    </ThemedNavigationContainer>
  );
}
