import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { colors } from '../constants/tokens';
import { useConfigStore } from '../store/configStore';
import { useConsentStore } from '../store/consentStore';
import { useCurrentTripStore } from '../store/currentTripStore';
import { useSessionStore } from '../store/sessionStore';
import { AdminNavigator } from './AdminNavigator';
import {
  ConsentNavigator,
  ProfileSetupNavigator,
  RestrictionNavigator,
  SignInNavigator,
} from './authNavigators';
import { CustomerNavigator } from './CustomerNavigator';
import { DriverNavigator } from './DriverNavigator';
import { selectNavigatorName } from './selectNavigatorName';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

const NAVIGATORS = {
  restriction: RestrictionNavigator,
  consent: ConsentNavigator,
  signIn: SignInNavigator,
  profileSetup: ProfileSetupNavigator,
  customer: CustomerNavigator,
  driver: DriverNavigator,
  admin: AdminNavigator,
};

function useNavigatorName() {
  const deviceConsentVersion = useConsentStore((state) => state.consentVersion);
  const policyVersion = useConfigStore((state) => state.config?.policyVersion);
  const hasTrip = useCurrentTripStore((state) => state.trip !== null);
  return useSessionStore(({ user, restriction }) =>
    selectNavigatorName({ user, restriction, deviceConsentVersion, policyVersion, hasTrip }),
  );
}

export function RootNavigator() {
  const navigatorName = useNavigatorName();
  const Navigator = NAVIGATORS[navigatorName];
  // The key discards the routes of the previous navigator.
  return (
    <NavigationContainer
      key={navigatorName}
      direction="rtl"
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Navigator />
    </NavigationContainer>
  );
}
