import { openURL } from 'expo-linking';

import { showToast } from './overlay';

export function openLink(url: string) {
  openURL(url).catch(() => showToast('No app on this phone can open that link.', 'error'));
}
