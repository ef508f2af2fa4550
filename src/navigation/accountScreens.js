import { EditProfileScreen } from '../screens/common/EditProfileScreen';
import { PolicyScreen } from '../screens/common/PolicyScreen';
import { SettingsScreen } from '../screens/common/SettingsScreen';
import { SupportScreen } from '../screens/common/SupportScreen';
import { Stack } from './stack';

/** The screens that every signed-in role has. */
export const accountScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="Policy" component={PolicyScreen} />
  </>
);
