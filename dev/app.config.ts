import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const { name, slug, scheme, version, extra } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  extra,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
