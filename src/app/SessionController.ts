import type {AxiosInstance} from 'axios';

import {type SessionRuntime, startSessionRuntime} from './sessionRuntime';
import {
  type Credentials,
  readCredentials,
  removeCredentials,
  writeCredentials,
} from '../api/credentials';
import type {DeviceServices} from '../device/DeviceServices';
import type {SignInNotice} from '../features/session/SignInScreen';
import {requestCredentials} from '../features/session/requestCredentials';

export type SessionState =
  | {status: 'loading'}
  | {status: 'signedOut'; notice?: SignInNotice}
  | {status: 'storageUnreadable'}
  | {status: 'signedIn'; runtime: SessionRuntime};

/** Moves the app between signed out and signed in. The tokens never enter the Redux store. */
export class SessionController {
  private state: SessionState = {status: 'loading'};
  private isStopped = false;

  constructor(
    private readonly device: DeviceServices,
    private readonly http: AxiosInstance,
    private readonly onStateChange: (state: SessionState) => void,
  ) {}

  async restoreSession(): Promise<void> {
    this.isStopped = false;
    try {
      const credentials = await readCredentials(this.device.secureStorage);
      await (credentials ? this.startSession(credentials) : this.setState({status: 'signedOut'}));
    } catch {
      this.setState({status: 'signedOut', notice: 'credentialsUnreadable'});
    }
  }

  async signIn(): Promise<void> {
    let failureNotice: SignInNotice = 'signInFailed';
    try {
      const credentials = await requestCredentials(this.device, this.http);
      if (credentials) {
        failureNotice = 'credentialsUnwritable';
        await writeCredentials(this.device.secureStorage, credentials);
        await this.startSession(credentials);
      }
    } catch {
      this.setState({status: 'signedOut', notice: failureNotice});
    }
  }

  /** Works offline. The user's queue and drafts stay on the phone; the cache does not. */
  async signOut(notice?: SignInNotice): Promise<void> {
    if (this.state.status !== 'signedIn') {
      return;
    }
    const {runtime} = this.state;
    runtime.stopRuntime();
    this.setState({status: 'loading'});
    runtime.client.sendRequest({url: '/auth/session', method: 'DELETE'});
    await Promise.allSettled([
      removeCredentials(this.device.secureStorage),
      runtime.clearCache(),
      this.device.photos.clearDownloadedPhotos(),
    ]);
    this.setState({status: 'signedOut', notice});
  }

  /** Ends background work without signing out. */
  stopSession(): void {
    this.isStopped = true;
    this.stopCurrentRuntime();
  }

  private stopCurrentRuntime(): void {
    if (this.state.status === 'signedIn') {
      this.state.runtime.stopRuntime();
    }
  }

  private async startSession(credentials: Credentials): Promise<void> {
    const {device, http} = this;
    const onSessionExpire = (): unknown => this.signOut('sessionExpired');
    try {
      const runtime = await startSessionRuntime({device, http, credentials, onSessionExpire});
      // Two runtimes on one stored queue would overwrite each other's items.
      this.stopCurrentRuntime();
      if (this.isStopped) {
        runtime.stopRuntime();
      } else {
        this.setState({status: 'signedIn', runtime});
      }
    } catch {
      this.setState({status: 'storageUnreadable'});
    }
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.onStateChange(state);
  }
}
