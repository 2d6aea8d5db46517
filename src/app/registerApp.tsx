import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';

import {App} from './App';
import {createHttpClient} from '../api/http';
import type {DeviceServices} from '../device/DeviceServices';

/** Starts the app with the device services and the server of an entry point. */
export function registerApp(device: DeviceServices, apiUrl: string): void {
  const http = createHttpClient({baseURL: apiUrl});
  preventAutoHideAsync();
  registerRootComponent(() => <App device={device} http={http} />);
}
