import { CustomerHomeScreen } from '../screens/customer/CustomerHomeScreen';
import { accountScreens } from './accountScreens';
import { customerHistoryScreens } from './historyScreens';
import { HomeDrawer } from './HomeDrawer';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

function CustomerDrawer() {
  return <HomeDrawer homeScreen={CustomerHomeScreen} />;
}

export function CustomerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Drawer" component={CustomerDrawer} />
      {customerHistoryScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}
