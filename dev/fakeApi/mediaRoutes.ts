import {assertPermission, parseInput, Refusal} from './refusals';
import {type FakeResponse, type MemberContext, requireMember, type Routes} from './routing';
import {idSchema} from '../../core/common/fieldSchemas';
import {canUploadPhotos} from '../../core/permissions/permissions';

export const FAKE_API_URL = 'https://api.noonmark.test';

/** The only file content that the fake API accepts as an image. */
export const PHOTO_CONTENT = 'JPEG';

export function getMediaUrl(id: string): string {
  return `${FAKE_API_URL}/media/${id}`;
}

function uploadMedia({actor, company, body}: MemberContext): FakeResponse {
  assertPermission(canUploadPhotos(actor));
  const form = body as FormData;
  const id = parseInput(idSchema, form.get('id'));
  if (form.get('file') !== PHOTO_CONTENT) {
    throw new Refusal(415, 'unsupported_media_type');
  }
  const status = company.photoIds.has(id) ? 200 : 201;
  company.photoIds.add(id);
  return {status, data: {id, url: getMediaUrl(id)}};
}

export const mediaRoutes: Routes = {'POST /media': requireMember(uploadMedia)};
