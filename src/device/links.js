import { Linking } from 'react-native';

export const links = {
  /** Rejects when no installed app opens `url`. */
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
