import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SignedOutRoutes } from '@/navigation/routes';
import { ThemedNavigation } from '@/navigation/ThemedNavigation';
import { EmailCodeScreen } from '@/screens/onboarding/EmailCodeScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { SignUpScreen } from '@/screens/onboarding/SignUpScreen';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack(): ReactElement {
  return (
    <ThemedNavigation>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
