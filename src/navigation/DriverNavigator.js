import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { accountScreens } from './accountScreens';
import { driverHistoryScreens } from './historyScreens';
import { HomeDrawer } from './HomeDrawer';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';
import { verificationScreens } from './verificationScreens';

function DriverDrawer() {
  return <HomeDrawer homeScreen={DriverHomeScreen} />;
}

export function DriverNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Drawer" component={DriverDrawer} />
      {driverHistoryScreens}
      {verificationScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}
