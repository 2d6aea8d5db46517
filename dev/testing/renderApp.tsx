import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {FakeDevice} from './FakeDevice';
import {FakeNetwork} from './FakeNetwork';
import type {TestFleet} from './TestFleet';
import {answerAndroidDialogs, setIosPickerTime} from './timePicker';
import {writeCredentials} from '../../src/api/credentials';
import type {Profile} from '../../src/api/generated';
import {App} from '../../src/app/App';
import {dateTimePicker} from '../../src/device/native/dateTimePicker';

/** The clock of every screen test: day 3 of the fleet's voyage. */
const CURRENT_TIME = '2026-03-03T12:30:00.000Z';
/** A response can mount a screen that makes the next request, so one render is not enough. */
const RENDER_PASS_COUNT = 5;
const FRAME_MS = 20;

export interface RenderedApp {
  device: FakeDevice;
  network: FakeNetwork;
  /** Kills the app and starts it again on the same phone. */
  restartApp: () => Promise<void>;
  signIn: (user: Profile) => Promise<void>;
}

/** Advances the clock, and renders until the requests that need no further time are answered. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

/** Mounts the real app under fake timers, on a new phone on which `user` is signed in. */
export async function renderApp(fleet: TestFleet, user?: Profile): Promise<RenderedApp> {
  jest.useFakeTimers({now: new Date(CURRENT_TIME)});
  const device = new FakeDevice();
  device.dateTimePicker = dateTimePicker;
  const network = new FakeNetwork(fleet.api, device);
  if (user) {
    await writeCredentials(device.secureStorage, fleet.createCredentials(user));
  }

  async function startApp(): Promise<void> {
    render(<App device={device} http={network.http} />);
    await advanceTime();
  }

  await startApp();
  return {
    device,
    network,
    restartApp: () => {
      screen.unmount();
      return startApp();
    },
    signIn: nextUser => {
      device.authorizationCode = fleet.api.createAuthorizationCode(nextUser);
      return pressButton('Continue with your account');
    },
  };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', {name}));
  await advanceTime();
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime();
}

export async function chooseTime(fieldLabel: string, time: string): Promise<void> {
  const name = new RegExp(`^${fieldLabel}: `);
  if (Platform.OS === 'android') {
    answerAndroidDialogs({date: time, time});
    await pressButton(name);
  } else {
    await pressButton(name);
    setIosPickerTime(time);
    await pressButton('Set time');
  }
}

export async function setConnectivity(device: FakeDevice, isConnected: boolean): Promise<void> {
  act(() => device.setConnectivity(isConnected));
  await advanceTime();
}
