import Constants from 'expo-constants';

import {resolveApiUrl} from './src/api/apiUrl';
import {registerApp} from './src/app/registerApp';
import {nativeDeviceServices} from './src/device/native/nativeDeviceServices';

const {extra, hostUri} = Constants.expoConfig ?? {};
const apiUrl = resolveApiUrl({
  apiUrl: extra?.apiUrl,
  expoHostUri: hostUri,
  developmentPort: extra?.developmentPort,
  isDevelopment: __DEV__,
});

registerApp(nativeDeviceServices, apiUrl);
