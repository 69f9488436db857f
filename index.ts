import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeAdapters } from '@/platform/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

registerRootComponent(() => createElement(App, { apiUrl, adapters: nativeAdapters }));
