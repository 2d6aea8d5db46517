import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';
import {getLocales} from 'expo-localization';
import {Linking} from 'react-native';

import {requestAuthorization} from './authorization';
import {requestConfirmation} from './confirmation';
import {subscribeToConnectivity} from './connectivity';
import {dateTimePicker} from './dateTimePicker';
import {photos} from './photos';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import type {DeviceServices} from '../DeviceServices';

export const nativeDeviceServices: DeviceServices = {
  storage: AsyncStorage,
  secureStorage,
  photos,
  sharing,
  dateTimePicker,
  decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
  createId: randomUUID,
  requestAuthorization,
  requestConfirmation,
  subscribeToConnectivity,
  openAppSettings: () => Linking.openSettings(),
  playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
};
