import * as Haptics from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics');

it.each([
  ['light', Haptics.impactAsync, Haptics.ImpactFeedbackStyle.Light],
  ['medium', Haptics.impactAsync, Haptics.ImpactFeedbackStyle.Medium],
  ['success', Haptics.notificationAsync, Haptics.NotificationFeedbackType.Success],
  ['error', Haptics.notificationAsync, Haptics.NotificationFeedbackType.Error],
])('plays %s feedback', (kind, playFunction, expectedArgument) => {
  playFunction.mockResolvedValue();

  haptics.playFeedback(kind);

  expect(playFunction).toHaveBeenLastCalledWith(expectedArgument);
});
