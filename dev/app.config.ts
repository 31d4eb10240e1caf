import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Salver',
  slug: 'salver-dev',
  scheme: 'salver',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: '../client/assets/icon.png',
  web: { output: 'single' },
};

export default config;
