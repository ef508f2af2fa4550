import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { ConsentScreen } from '../screens/auth/ConsentScreen';
import { PhoneSignInScreen } from '../screens/auth/PhoneSignInScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { RestrictionScreen } from '../screens/auth/RestrictionScreen';
import { PolicyScreen } from '../screens/common/PolicyScreen';
import { SupportScreen } from '../screens/common/SupportScreen';
import { useSignInStore } from '../store/signInStore';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function ConsentNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Consent" component={ConsentScreen} />
      <Stack.Screen name="Policy" component={PolicyScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
    </Stack.Navigator>
  );
}

export function SignInNavigator() {
  const hasOtpChallenge = useSignInStore((state) => state.otpChallenge !== null);
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {hasOtpChallenge ? (
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      ) : (
        <>
          <Stack.Screen
            name="PhoneSignIn"
            component={PhoneSignInScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
          <Stack.Screen name="Support" component={SupportScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

export function ProfileSetupNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  );
}

export function RestrictionNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Restriction" component={RestrictionScreen} />
    </Stack.Navigator>
  );
}
