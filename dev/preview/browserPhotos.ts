import type {PhotoService} from '../../src/device/DeviceServices';

/** The Cache API stands in for the document directory, because it survives a reload. */
function openPhotoCache(): Promise<Cache> {
  return caches.open('photos');
}

async function readPhoto(photoId: string): Promise<Blob | undefined> {
  const response = await (await openPhotoCache()).match(`/photos/${photoId}`);
  return response?.blob();
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Both sources open a file chooser. Block the camera in the site settings to see a denial. */
export const browserPhotos: PhotoService = {
  async pickPhoto(source) {
    const permission = await navigator.permissions.query({name: 'camera'});
    if (source === 'camera' && permission.state === 'denied') {
      return {status: 'denied'};
    }
    const file = await chooseFile();
    if (!file) {
      return {status: 'canceled'};
    }
    const photoId = crypto.randomUUID();
    await (await openPhotoCache()).put(`/photos/${photoId}`, new Response(file));
    return {status: 'picked', photoId};
  },

  async recoverPendingPhoto() {
    return null;
  },

  async findPhotoUri(photoId) {
    const photo = await readPhoto(photoId);
    return photo ? URL.createObjectURL(photo) : null;
  },

  async appendPhotoFile(formData, fieldName, photoId) {
    formData.append(fieldName, (await readPhoto(photoId)) ?? new Blob(), `${photoId}.jpg`);
  },

  async deletePhoto(photoId) {
    await (await openPhotoCache()).delete(`/photos/${photoId}`);
  },

  async clearDownloadedPhotos() {},
};
