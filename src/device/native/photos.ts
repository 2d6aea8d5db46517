import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {resizePhoto} from './photoResizing';
import type {PhotoPickResult, PhotoService} from '../DeviceServices';

const PHOTO_DIRECTORY_NAME = 'photos';
const PICKER_OPTIONS: ImagePickerOptions = {mediaTypes: ['images']};

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, `${photoId}.jpg`);
}

async function storePhoto(asset: ImagePickerAsset): Promise<string> {
  const photoId = randomUUID();
  const resizedFile = await resizePhoto(asset.uri);
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({idempotent: true});
  await resizedFile.move(getPhotoFile(photoId));
  return photoId;
}

async function storePickerResult({assets}: ImagePickerResult): Promise<PhotoPickResult> {
  const asset = assets?.[0];
  return asset ? {status: 'picked', photoId: await storePhoto(asset)} : {status: 'canceled'};
}

async function takePhoto(): Promise<PhotoPickResult> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    return {status: 'denied'};
  }
  return launchCameraAsync(PICKER_OPTIONS).then(storePickerResult, (error: {code?: string}) => {
    // Before Android 10, launching the camera also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return {status: 'denied'};
    }
    throw error;
  });
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    // The gallery is the system's photo picker, which grants access to the chosen photo by itself.
    return source === 'camera'
      ? takePhoto()
      : storePickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? storePhoto(asset) : null;
  },

  async findPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },

  async appendPhotoFile(formData, fieldName, photoId) {
    const {uri, name} = getPhotoFile(photoId);
    formData.append(fieldName, {uri, name, type: 'image/jpeg'});
  },

  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },

  async clearDownloadedPhotos() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
