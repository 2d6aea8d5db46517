import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';

import type {Author} from '../common/actor.ts';
import {requireFirst} from '../common/api-error.ts';
import type {Transaction} from '../database/database.service.ts';
import {media} from '../database/tables/company.tables.ts';

@Injectable()
export class MediaRepository {
  async findFilePath(transaction: Transaction, id: string): Promise<string | null> {
    const [row] = await transaction.select().from(media).where(eq(media.id, id));
    return row?.filePath ?? null;
  }

  /** Leaves an id that is already reserved or uploaded as it is. */
  async reserveIds(transaction: Transaction, author: Author, ids: string[]): Promise<void> {
    const rows = ids.map(id => ({id, companyId: author.companyId, createdBy: author.userId}));
    await transaction.insert(media).values(rows).onConflictDoNothing();
  }

  async getMediaForUpdate(
    transaction: Transaction,
    id: string,
  ): Promise<typeof media.$inferSelect> {
    const rows = await transaction.select().from(media).where(eq(media.id, id)).for('update');
    return requireFirst(rows, 'media', id);
  }

  async setFile(
    transaction: Transaction,
    id: string,
    file: {filePath: string; createdBy: string},
  ): Promise<void> {
    await transaction.update(media).set(file).where(eq(media.id, id));
  }
}
