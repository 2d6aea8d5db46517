import {randomUUID} from 'node:crypto';

import {MemoryStorage} from './MemoryStorage';
import type {
  AuthorizationGrant,
  Confirmation,
  DateTimePicker,
  DeviceServices,
  PhotoPickResult,
  PhotoService,
  PhotoSource,
} from '../../src/device/DeviceServices';
import type {DecimalSeparator} from '../../src/utils/numberParsing';
import {PHOTO_CONTENT} from '../fakeApi/mediaRoutes';

class MemoryPhotos implements PhotoService {
  /** File content by photo id. */
  readonly files = new Map<string, string>();
  isCameraDenied = false;
  /** A photo was taken while the app was not running. */
  hasPendingPhoto = false;

  readonly clearDownloadedPhotos = jest.fn(async () => {});

  createPhoto(content = PHOTO_CONTENT): string {
    const photoId = randomUUID();
    this.files.set(photoId, content);
    return photoId;
  }

  async pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
    return source === 'camera' && this.isCameraDenied
      ? {status: 'denied'}
      : {status: 'picked', photoId: this.createPhoto()};
  }

  async recoverPendingPhoto(): Promise<string | null> {
    const photoId = this.hasPendingPhoto ? this.createPhoto() : null;
    this.hasPendingPhoto = false;
    return photoId;
  }

  async findPhotoUri(photoId: string): Promise<string | null> {
    return this.files.has(photoId) ? `file:///photos/${photoId}.jpg` : null;
  }

  async appendPhotoFile(formData: FormData, fieldName: string, photoId: string): Promise<void> {
    formData.append(fieldName, this.files.get(photoId) ?? '');
  }

  async deletePhoto(photoId: string): Promise<void> {
    this.files.delete(photoId);
  }
}

/** In-memory device services. One instance is one phone, and keeps its data across app starts. */
export class FakeDevice implements DeviceServices {
  readonly storage = new MemoryStorage();
  readonly secureStorage = new MemoryStorage();
  readonly photos = new MemoryPhotos();
  readonly sharing = {
    sharePdf: jest.fn(async () => {}),
    shareCsv: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
  dateTimePicker: DateTimePicker = {kind: 'dialog', pickTime: async () => null};
  decimalSeparator: DecimalSeparator = '.';
  /** The result of the sign-in page. Null means that the user closes it. */
  authorizationCode: string | null = null;
  confirmationAnswer = true;
  isConnected = true;

  private readonly connectivityListeners = new Set<(isConnected: boolean) => void>();

  readonly createId = (): string => randomUUID();
  readonly openAppSettings = jest.fn(async () => {});
  readonly playSuccessHaptic = jest.fn();
  readonly requestConfirmation = jest.fn(async (_: Confirmation) => this.confirmationAnswer);

  async requestAuthorization(): Promise<AuthorizationGrant | null> {
    const code = this.authorizationCode;
    return code ? {code, codeVerifier: randomUUID(), redirectUri: 'noonmark://auth'} : null;
  }

  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
    this.connectivityListeners.add(listener);
    listener(this.isConnected);
    return () => this.connectivityListeners.delete(listener);
  }

  setConnectivity(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.connectivityListeners.forEach(listener => listener(isConnected));
  }
}
