import {
  Body,
  Get,
  Param,
  Post,
  Res,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import {FileInterceptor} from '@nestjs/platform-express';
import {ApiConsumes, ApiOkResponse} from '@nestjs/swagger';
import type {Response} from 'express';

import {
  MAX_UPLOAD_BYTES,
  type Media,
  mediaSchema,
  type MediaUpload,
  mediaUploadSchema,
} from './media.schemas.ts';
import {MediaService} from './media.service.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {createFieldError} from '../common/api-error.ts';
import {ApiCreationResponse, respondWithCreation} from '../common/idempotent-creation.ts';
import {type IdParams, idParamsSchema} from '../common/query.schemas.ts';

const UPLOAD_LIMITS = {fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10};

@ApiController('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @UseInterceptors(FileInterceptor('file', {limits: UPLOAD_LIMITS}))
  @ApiConsumes('multipart/form-data')
  @ApiCreationResponse(mediaSchema)
  async uploadMedia(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: mediaUploadSchema}) {id}: MediaUpload,
    @UploadedFile() file: Express.Multer.File | undefined,
    @Res({passthrough: true}) response: Response,
  ): Promise<Media> {
    if (!file) {
      throw createFieldError('file', 'invalid_type', 'file is required');
    }
    return respondWithCreation(response, await this.media.uploadMedia(actor, id, file.buffer));
  }

  @Get(':id')
  @ApiOkResponse({content: {'image/jpeg': {schema: {type: 'string', format: 'binary'}}}})
  async getMedia(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
    @Res({passthrough: true}) response: Response,
  ): Promise<StreamableFile> {
    const image = await this.media.getMedia(actor, id);
    response.vary('Authorization').set('Cache-Control', 'private, max-age=31536000, immutable');
    return new StreamableFile(image, {type: 'image/jpeg'});
  }
}
