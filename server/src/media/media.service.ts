import {Injectable, type OnModuleInit} from '@nestjs/common';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import {MediaRepository} from './media.repository.ts';
import type {Media} from './media.schemas.ts';
import {encodePhoto} from './photo-encoding.ts';
import {canUploadPhotos} from '../../../core/permissions/permissions.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiError, createNotFoundError} from '../common/api-error.ts';
import type {Creation} from '../common/idempotent-creation.ts';
import {ServerConfig} from '../config/server-config.ts';
import {DatabaseService} from '../database/database.service.ts';

@Injectable()
export class MediaService implements OnModuleInit {
  constructor(
    private readonly config: ServerConfig,
    private readonly database: DatabaseService,
    private readonly repository: MediaRepository,
  ) {}

  /** Fails at start, and not at the first upload, if MEDIA_DIRECTORY cannot be created. */
  async onModuleInit(): Promise<void> {
    await mkdir(this.config.mediaDirectory, {recursive: true});
  }

  getMediaUrl(id: string): string {
    return `${this.config.publicUrl}/media/${id}`;
  }

  async uploadMedia(actor: CompanyActor, id: string, file: Buffer): Promise<Creation<Media>> {
    if (!canUploadPhotos(actor)) {
      throw new ApiError('forbidden', `role ${actor.role} cannot upload photos`);
    }
    const {companyId, userId} = actor;
    const photo = await encodePhoto(file);
    const row = {companyId, id, filePath: `${companyId}/${id}.jpg`, createdBy: userId};
    return this.database.runTenantTransaction(companyId, async transaction => {
      const isNew = await this.repository.insertMedia(transaction, row);
      if (isNew) {
        // The row commits after the file is on disk, so no reader finds a partial file.
        await this.writePhoto(row.filePath, photo);
      } else if ((await this.repository.findMedia(transaction, id))?.createdBy !== userId) {
        throw new ApiError('id_conflict', `media ${id} belongs to another user`);
      }
      return {entity: {id, url: this.getMediaUrl(id)}, isNew};
    });
  }

  async getMedia(actor: CompanyActor, id: string): Promise<Buffer> {
    const row = await this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.repository.findMedia(transaction, id),
    );
    if (!row) {
      throw createNotFoundError('media', id);
    }
    return readFile(join(this.config.mediaDirectory, row.filePath));
  }

  private async writePhoto(filePath: string, photo: Buffer): Promise<void> {
    const absolutePath = join(this.config.mediaDirectory, filePath);
    await mkdir(dirname(absolutePath), {recursive: true});
    await writeFile(absolutePath, photo, {flush: true});
  }
}
