import {File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';
import * as ImagePicker from 'expo-image-picker';

import {resizePhoto} from './photoResizing';
import {photos} from './photos';

jest.mock('expo-crypto', () => ({randomUUID: () => 'photo-1'}));
jest.mock('expo-image-picker');
jest.mock('./photoResizing', () => ({resizePhoto: jest.fn()}));

const picker = jest.mocked(ImagePicker);
const PICKED_RESULT = {
  canceled: false as const,
  assets: [{uri: 'file:///picked.heic', width: 4032, height: 3024}],
};
const storedFile = new File(Paths.document, 'photos', 'photo-1.jpg');

function setCameraPermission(granted: boolean) {
  const {GRANTED, DENIED} = ImagePicker.PermissionStatus;
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: true,
    expires: 'never',
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await photos.deletePhoto('photo-1');
  setCameraPermission(true);
  picker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  jest.mocked(resizePhoto).mockImplementation(async uri => {
    const file = new File(Paths.cache, 'resized.jpg');
    file.write(`resized ${uri}`);
    return file;
  });
});

describe('pickPhoto', () => {
  it('stores the resized photo in the document directory under its id', async () => {
    expect(await photos.pickPhoto('camera')).toEqual({status: 'picked', photoId: 'photo-1'});
    expect(await storedFile.text()).toBe('resized file:///picked.heic');
  });

  it('returns denied when the camera permission is denied', async () => {
    setCameraPermission(false);

    expect(await photos.pickPhoto('camera')).toEqual({status: 'denied'});
  });

  it('returns denied when Android 9 is denied the storage permission', async () => {
    picker.launchCameraAsync.mockRejectedValue({code: 'ERR_USER_REJECTED_PERMISSIONS'});

    expect(await photos.pickPhoto('camera')).toEqual({status: 'denied'});
  });

  it('rejects for any other camera error', async () => {
    picker.launchCameraAsync.mockRejectedValue(new Error('no space left'));

    await expect(photos.pickPhoto('camera')).rejects.toThrow('no space left');
  });

  it('opens the gallery without the camera permission', async () => {
    setCameraPermission(false);

    expect(await photos.pickPhoto('gallery')).toMatchObject({status: 'picked'});
  });

  it('returns canceled when the picker is closed', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});

    expect(await photos.pickPhoto('gallery')).toEqual({status: 'canceled'});
  });
});

describe('recoverPendingPhoto', () => {
  it('stores the photo of a pending result', async () => {
    picker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await photos.recoverPendingPhoto()).toBe('photo-1');
    expect(await photos.findPhotoUri('photo-1')).toBe(storedFile.uri);
  });

  it.each([null, {code: 'ERR_FAILED', message: ''}])('returns null for result %j', async result => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photos.recoverPendingPhoto()).toBeNull();
  });
});

it('finds no URI for a deleted photo', async () => {
  await photos.pickPhoto('camera');

  await photos.deletePhoto('photo-1');

  expect(await photos.findPhotoUri('photo-1')).toBeNull();
});

it('appends a photo as a React Native file part', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');

  await photos.appendPhotoFile(formData, 'file', 'photo-1');

  expect(append).toHaveBeenCalledWith('file', {
    uri: storedFile.uri,
    name: 'photo-1.jpg',
    type: 'image/jpeg',
  });
});

it('clears downloaded photos from the disk and from memory', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

  await photos.clearDownloadedPhotos();

  expect(clearDiskCache).toHaveBeenCalled();
  expect(clearMemoryCache).toHaveBeenCalled();
});
