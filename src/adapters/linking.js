import * as Linking from 'expo-linking';

export const linking = {
  // No canOpenURL check: it is false for any scheme that the app's manifest does not declare,
  // whereas openURL rejects only when no app handles the URL.
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
