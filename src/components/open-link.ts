import { openURL } from 'expo-linking';

import { showToast } from './overlay';

export function openLink(url: string) {
  openURL(url).catch(() => showToast('No app on this phone can open that link.', 'error'));
}

export function composeEmail(address: string) {
  const url = `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  openURL(url).catch(() => showToast(`No mail app is set up. Write to ${address}.`, 'info'));
}
