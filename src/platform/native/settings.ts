import { openSettings } from 'expo-linking';

import type { SettingsAdapter } from '../settings';

export const settings: SettingsAdapter = { openSettings };
