import AsyncStorage from '@react-native-async-storage/async-storage';
import type {ReactElement} from 'react';

import {showDialog} from './browserDialog';
import {browserPhotos} from './browserPhotos';
import {browserSharing} from './browserSharing';
import {parseUtc} from '../../core/common/time';
import type {DeviceServices, InlineTimePickerProps} from '../../src/device/DeviceServices';
import {requestAuthorization} from '../../src/device/native/authorization';

function BrowserTimePicker({time, onChange}: InlineTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time in UTC"
      max="9999-12-31T23:59"
      defaultValue={parseUtc(time).format('YYYY-MM-DDTHH:mm')}
      onChange={({target}) => target.value && onChange(new Date(`${target.value}Z`).toISOString())}
    />
  );
}

function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), {signal: controller.signal});
  window.addEventListener('offline', () => listener(false), {signal: controller.signal});
  listener(navigator.onLine);
  return () => controller.abort();
}

export const browserDeviceServices: DeviceServices = {
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  photos: browserPhotos,
  sharing: browserSharing,
  dateTimePicker: {kind: 'inline', Picker: BrowserTimePicker},
  decimalSeparator: (0.5).toLocaleString().includes(',') ? ',' : '.',
  createId: () => crypto.randomUUID(),
  requestAuthorization,
  requestConfirmation: showDialog,
  subscribeToConnectivity,
  async openAppSettings() {
    const message = 'A phone opens the app’s page in its settings here.';
    await showDialog({title: 'Settings', message, confirmLabel: 'OK'});
  },
  playSuccessHaptic() {},
};
