import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {beforeAll, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {createFleetAtSea, createImage, getBody, PHOTO, uploadPhoto} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {MAX_UPLOAD_BYTES} from '../src/media/media.schemas.ts';

const server = useTestServer();
let fleet, admin;

beforeAll(async () => {
  fleet = await createFleetAtSea(server);
  admin = fleet.admin;
});

const uploadFile = file => uploadPhoto(admin, randomUUID(), file);

async function readStoredMetadata(file) {
  const {id} = await getBody(uploadFile(file), 201);
  return sharp(await getBody(admin.get(`/media/${id}`))).metadata();
}

it.each(['jpeg', 'png', 'webp'])('stores a %s file as JPEG', async format => {
  expect(await readStoredMetadata(await createImage().toFormat(format).toBuffer())).toMatchObject({
    format: 'jpeg',
    width: 40,
    height: 20,
  });
});

it('removes EXIF data', async () => {
  const file = await createImage()
    .withExif({IFD0: {Make: 'Phone'}})
    .jpeg()
    .toBuffer();

  expect(await readStoredMetadata(file)).not.toHaveProperty('exif');
});

it('applies the EXIF orientation', async () => {
  const file = await createImage().withMetadata({orientation: 6}).jpeg().toBuffer();

  expect(await readStoredMetadata(file)).toMatchObject({width: 20, height: 40});
});

it('keeps the first photo when its id is sent again', async () => {
  const media = await getBody(uploadPhoto(admin), 201);
  const storedPhoto = await getBody(admin.get(`/media/${media.id}`));

  await uploadPhoto(admin, media.id, await createImage(5, 5).png().toBuffer()).expect(200, media);

  expect(await getBody(admin.get(`/media/${media.id}`))).toEqual(storedPhoto);
});

it("refuses another user's id", async () => {
  const {id} = await getBody(uploadPhoto(admin), 201);

  await expectError(uploadPhoto(await fleet.addMember('officer'), id), 409, 'id_conflict');
});

it.each([
  ['report', photoId => fleet.addReport({reportTime: '2025-12-02T12:00:00Z', photoIds: [photoId]})],
  ['vessel', photoId => admin.patch(`/vessels/${fleet.vesselId}`, {photoId}).expect(200)],
])("refuses an officer the id that another user's %s declares", async (_name, declarePhoto) => {
  const photoId = randomUUID();
  await declarePhoto(photoId);

  await expectError(uploadPhoto(await fleet.addMember('officer'), photoId), 403, 'forbidden');
});

it('accepts a declared photo from an officer who has since left the vessel', async () => {
  const photoId = randomUUID();
  const officer = await fleet.addMember('officer');
  await fleet.addReport({reportTime: '2025-12-03T12:00:00Z', photoIds: [photoId]}, officer);
  await admin.patch(`/members/${officer.userId}`, {vesselIds: []}).expect(200);

  await uploadPhoto(officer, photoId).expect(201);
});

it('answers not_found for a photo that is declared and not yet uploaded', async () => {
  const photoId = randomUUID();
  await fleet.addReport({reportTime: '2025-12-04T12:00:00Z', photoIds: [photoId]});

  await expectError(admin.get(`/media/${photoId}`), 404, 'not_found');
});

it("accepts a declared photo after its report's year is locked", async () => {
  const photoId = randomUUID();
  await fleet.addReport({photoIds: [photoId]});
  await fleet.lockYear(2026);

  await uploadPhoto(admin, photoId).expect(201);
});

it.each([
  ['text', Buffer.from('not an image')],
  ['an empty file', Buffer.alloc(0)],
  ['an SVG image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', PHOTO.subarray(0, -10)],
])('refuses %s', async (_name, file) => {
  await expectError(uploadFile(file), 415, 'unsupported_media_type');
});

it('refuses a file over 10 MB', async () => {
  await expectError(uploadFile(Buffer.alloc(MAX_UPLOAD_BYTES + 1)), 413, 'payload_too_large');
});

it('refuses an image over 50 megapixels', async () => {
  await expectError(
    uploadFile(await createImage(10_000, 5001).jpeg().toBuffer()),
    413,
    'payload_too_large',
  );
});

it('names a missing file', async () => {
  await expectFieldError(admin.post('/media').field('id', randomUUID()), 'file', 'invalid_type');
});

it('names an id that is not a UUID', async () => {
  await expectFieldError(uploadPhoto(admin, '../photo'), 'id', 'invalid_format');
});
