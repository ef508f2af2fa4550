import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { colors } from '../constants/tokens';
import { useCurrentUser } from '../store/sessionStore';
import { AdminNavigator } from './AdminNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { DriverNavigator } from './DriverNavigator';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

const NAVIGATORS = { customer: CustomerNavigator, driver: DriverNavigator, admin: AdminNavigator };

export function RootNavigator() {
  const navigatorName = useCurrentUser()?.role;
  const Navigator = NAVIGATORS[navigatorName];
  // The key discards the routes of the previous navigator.
  return (
    <NavigationContainer
      key={navigatorName}
      direction="rtl"
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      {Navigator && <Navigator />}
    </NavigationContainer>
  );
}
