import { Linking } from 'react-native';

import { linking } from './linking';

test('opens a URL without asking canOpenURL', async () => {
  await linking.openUrl('geo:0,0?q=30.6,-97.7');

  expect(Linking.openURL).toHaveBeenCalledWith('geo:0,0?q=30.6,-97.7');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(linking.openUrl('tel:5125550142')).rejects.toThrow('No Activity found');
});

test("opens the app's system settings", async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
