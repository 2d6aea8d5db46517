import {type ComponentType, createContext} from 'react';

import type {DecimalSeparator} from '../utils/numberParsing';
import {useRequiredContext} from '../utils/useRequiredContext';

/** Every method rejects when the storage is full or unreadable. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface EnumerableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  {status: 'picked'; photoId: string} | {status: 'canceled'} | {status: 'denied'};

/** Photos on the phone, addressed by id because the iOS container path can change on update. */
export interface PhotoService {
  /** Asks for permission if needed, then stores a resized copy of the chosen photo. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Stores the photo that was taken while Android had killed the app, and returns its id. */
  recoverPendingPhoto(): Promise<string | null>;
  /** Returns null when the phone has no file for `photoId`. */
  findPhotoUri(photoId: string): Promise<string | null>;
  appendPhotoFile(formData: FormData, fieldName: string, photoId: string): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
  clearDownloadedPhotos(): Promise<void>;
}

export interface SharingService {
  /** Prints `html` to an A4 PDF and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, csv: string): Promise<void>;
  shareText(message: string): Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface InlineTimePickerProps {
  time: string;
  onChange: (time: string) => void;
}

/** Picks a date and time in UTC. Android opens system dialogs; iOS embeds a wheel. */
export type DateTimePicker =
  | {kind: 'dialog'; pickTime: (initialTime: string) => Promise<string | null>}
  | {kind: 'inline'; Picker: ComponentType<InlineTimePickerProps>};

/** Everything that needs a phone. An entry point hands an implementation to `App`. */
export interface DeviceServices {
  storage: EnumerableStorage;
  secureStorage: KeyValueStorage;
  photos: PhotoService;
  sharing: SharingService;
  dateTimePicker: DateTimePicker;
  decimalSeparator: DecimalSeparator;
  createId(): string;
  /** Opens the server's sign-in page. Resolves to null when the user closes it. */
  requestAuthorization(endpoint: string, clientId: string): Promise<AuthorizationGrant | null>;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  openAppSettings(): Promise<void>;
  playSuccessHaptic(): void;
}

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
