import { Linking } from 'react-native';

import { settings } from './settings';

test('opens the system Settings', async () => {
  await settings.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
