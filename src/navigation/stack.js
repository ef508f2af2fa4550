import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

/** Every screen draws its own header. */
export const STACK_SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
