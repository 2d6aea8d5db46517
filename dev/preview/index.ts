import {maybeCompleteAuthSession} from 'expo-web-browser';

import './preview.css';
import {browserDeviceServices} from './browserDeviceServices';
import {registerApp} from '../../src/app/registerApp';

// In the sign-in popup, this hands the redirect to the window that opened it.
maybeCompleteAuthSession();

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? '3000';

registerApp(browserDeviceServices, `http://${location.hostname}:${Number(apiPort)}`);
