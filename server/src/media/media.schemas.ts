import {z} from 'zod';

import {idSchema} from '../../../core/common/fieldSchemas.ts';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Multer moves `file` out of the body, so the schema only documents it. */
export const mediaUploadSchema = z
  .object({id: idSchema, file: z.file().optional()})
  .meta({id: 'MediaUpload', required: ['id', 'file']});

export const mediaSchema = z.object({id: z.uuid(), url: z.string()}).meta({id: 'Media'});

export type MediaUpload = z.infer<typeof mediaUploadSchema>;
export type Media = z.infer<typeof mediaSchema>;
