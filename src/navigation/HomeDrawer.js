import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { DrawerMenu } from '../components/navigation/DrawerMenu';
import { colors } from '../constants/tokens';

const DRAWER_WIDTH = 280;

const Drawer = createDrawerNavigator();

export function HomeDrawer({ homeScreen }) {
  const { t } = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <DrawerMenu navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: DRAWER_WIDTH, backgroundColor: colors.transparent },
        overlayAccessibilityLabel: t('common:menu.close'),
      }}
    >
      <Drawer.Screen name="Home" component={homeScreen} />
    </Drawer.Navigator>
  );
}
