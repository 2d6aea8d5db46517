import type {ExpoConfig} from 'expo/config';

import {version} from '../../package.json';

const config: ExpoConfig = {
  name: 'Noonmark',
  slug: 'noonmark-preview',
  version,
  platforms: ['web'],
  web: {output: 'single', favicon: '../../assets/icon.png'},
};

export default config;
