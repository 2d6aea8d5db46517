import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {resizePhoto} from './photoResizing';
import type {PhotoService} from '../DeviceServices';

const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, `${photoId}.jpg`);
}

async function storePhoto(asset: ImagePickerAsset): Promise<string> {
  const photoId = randomUUID();
  const resizedFile = await resizePhoto(asset);
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({idempotent: true});
  await resizedFile.move(getPhotoFile(photoId));
  return photoId;
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    // The gallery is the system's photo picker, which grants access to the chosen photo by itself.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return {status: 'denied'};
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({mediaTypes: ['images']})).assets?.[0];
    return asset ? {status: 'picked', photoId: await storePhoto(asset)} : {status: 'canceled'};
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
