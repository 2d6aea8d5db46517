import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';

import type {Transaction} from '../database/database.service.ts';
import {media} from '../database/tables/company.tables.ts';

@Injectable()
export class MediaRepository {
  async findMedia(
    transaction: Transaction,
    id: string,
  ): Promise<typeof media.$inferSelect | undefined> {
    const [row] = await transaction.select().from(media).where(eq(media.id, id));
    return row;
  }

  /** Returns false if the id is stored. Waits for a concurrent insert of the same id. */
  async insertMedia(transaction: Transaction, row: typeof media.$inferInsert): Promise<boolean> {
    const {rowCount} = await transaction.insert(media).values(row).onConflictDoNothing();
    return rowCount === 1;
  }
}
