import {Injectable, type OnModuleInit} from '@nestjs/common';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import {MediaRepository} from './media.repository.ts';
import type {Media} from './media.schemas.ts';
import {encodePhoto} from './photo-encoding.ts';
import {canManageCompany, canUploadPhotos} from '../../../core/permissions/permissions.ts';
import type {Author, CompanyActor} from '../common/actor.ts';
import {ApiError, createNotFoundError} from '../common/api-error.ts';
import type {Creation} from '../common/idempotent-creation.ts';
import {ServerConfig} from '../config/server-config.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';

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
    return this.database.runTenantTransaction(companyId, async transaction => {
      await this.reservePhotoIds(transaction, actor, [id]);
      const stored = await this.repository.getMediaForUpdate(transaction, id);
      const isNew = stored.filePath === null;
      if (stored.createdBy !== userId && !isNew) {
        throw new ApiError('id_conflict', `media ${id} belongs to another user`);
      }
      if (stored.createdBy !== userId && !canManageCompany(actor)) {
        throw new ApiError('forbidden', `media ${id} is reserved for another user`);
      }
      if (isNew) {
        // The path commits after the file is on disk, so no reader finds a partial file.
        const filePath = `${companyId}/${id}.jpg`;
        await this.writePhoto(filePath, photo);
        await this.repository.setFile(transaction, id, {filePath, createdBy: userId});
      }
      return {entity: {id, url: this.getMediaUrl(id)}, isNew};
    });
  }

  /** Only the user who first names a photo id in a record, or an admin, can upload it. */
  async reservePhotoIds(transaction: Transaction, author: Author, ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.repository.reserveIds(transaction, author, ids);
    }
  }

  async getMedia(actor: CompanyActor, id: string): Promise<Buffer> {
    const filePath = await this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.repository.findFilePath(transaction, id),
    );
    if (!filePath) {
      throw createNotFoundError('media', id);
    }
    return readFile(join(this.config.mediaDirectory, filePath));
  }

  private async writePhoto(filePath: string, photo: Buffer): Promise<void> {
    const absolutePath = join(this.config.mediaDirectory, filePath);
    await mkdir(dirname(absolutePath), {recursive: true});
    await writeFile(absolutePath, photo, {flush: true});
  }
}
