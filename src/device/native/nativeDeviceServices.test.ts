import {addEventListener, configure, type NetInfoState} from '@react-native-community/netinfo';
import {notificationAsync} from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import {Linking} from 'react-native';

import {nativeDeviceServices as device} from './nativeDeviceServices';
import {readEntries} from '../storageEntries';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({getLocales: () => [{decimalSeparator: ','}]}));
jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule<object>('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

beforeEach(() => jest.clearAllMocks());

it('lists what it stored in AsyncStorage by key prefix', async () => {
  await device.storage.setItem('queue/a', '1');
  await device.storage.setItem('cache/b', '2');

  expect(await readEntries(device.storage, 'queue/')).toEqual(new Map([['a', '1']]));
});

describe('secureStorage', () => {
  it('writes an item that stays on this device', async () => {
    await device.secureStorage.setItem('credentials', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credentials', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('reads an item from SecureStore', async () => {
    jest.mocked(SecureStore.getItemAsync).mockResolvedValue('value');

    expect(await device.secureStorage.getItem('credentials')).toBe('value');
  });

  it('deletes an item from SecureStore', async () => {
    await device.secureStorage.removeItem('credentials');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('credentials');
  });
});

describe('subscribeToConnectivity', () => {
  it('disables NetInfo’s third-party reachability test before it subscribes', () => {
    device.subscribeToConnectivity(jest.fn());

    const {lastCall, invocationCallOrder} = jest.mocked(configure).mock;
    expect(lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
    expect(invocationCallOrder[0]).toBeLessThan(
      jest.mocked(addEventListener).mock.invocationCallOrder[0]!,
    );
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    device.subscribeToConnectivity(listener);

    jest.mocked(addEventListener).mock.lastCall?.[0]({isConnected} as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});

it('takes the decimal separator from the locale', () => {
  expect(device.decimalSeparator).toBe(',');
});

it('opens the app’s page in the system settings', async () => {
  await device.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('plays the success haptic', () => {
  device.playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
