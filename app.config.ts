import type {ExpoConfig} from 'expo/config';

import {version} from './package.json';

const NAVY = '#0B2540';
const APPLICATION_ID = 'app.noonmark.mobile';

const config: ExpoConfig = {
  name: 'Noonmark',
  slug: 'noonmark',
  scheme: 'noonmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  ios: {bundleIdentifier: APPLICATION_ID, config: {usesNonExemptEncryption: false}},
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // A cloud backup would hand the company's cached data to a third party.
    allowBackup: false,
    // The template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY},
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Noonmark uses the camera to photograph delivery notes and soundings.',
        photosPermission: 'Noonmark attaches the photos that you choose to reports and vessels.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', {supportsRTL: false}],
    ['expo-secure-store', {faceIDPermission: false, configureAndroidBackup: false}],
  ],
  extra: {apiUrl: process.env.API_URL, developmentPort: process.env.PORT ?? '3000'},
};

export default config;
