import {Logger, type OnApplicationShutdown} from '@nestjs/common';
import {sql} from 'drizzle-orm';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {PgTransactionConfig} from 'drizzle-orm/pg-core';
import {Pool, type PoolClient} from 'pg';

import {createUnavailableError, translateDatabaseError} from './database-errors.ts';
import {COMPANY_SETTING, TENANT_ROLE} from './tables/columns.ts';
import {companies} from './tables/company.tables.ts';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** A connection keeps its prepared statements, so it is worth keeping between sparse requests. */
const IDLE_CONNECTION_TIMEOUT_MS = 600_000;
/** Releases the row locks of an instance that disappeared without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** One pooled connection, for the duration of a transaction. */
export type Transaction = NodePgDatabase & {$client: PoolClient};
export type TransactionCallback<Result> = (transaction: Transaction) => PromiseLike<Result>;

interface Connection {
  database: Transaction;
  error?: Error;
}

export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  private readonly connections = new WeakMap<PoolClient, Connection>();
  private readonly pool: Pool;

  constructor(databaseUrl: string) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      // `parseTimestamp` needs the ISO style and is fastest in UTC, whatever the server's defaults.
      options: '-c DateStyle=ISO -c TimeZone=UTC',
    });
    this.pool.on('error', error => this.logger.warn(`idle connection lost: ${error.message}`));
  }

  /** Runs `callback` under the restricted role, which sees only the rows of `companyId`. */
  runTenantTransaction<Result>(
    companyId: string,
    callback: TransactionCallback<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    return this.runUnrestricted(database =>
      database.transaction(async () => {
        await database.execute(sql`
          select set_config('role', ${TENANT_ROLE}, true),
            set_config(${COMPANY_SETTING}, ${companyId}, true)`);
        return callback(database);
      }, config),
    );
  }

  /** A read-only tenant transaction whose queries all see the same state. */
  readTenantSnapshot<Result>(
    companyId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    return this.runTenantTransaction(companyId, callback, {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  }

  /**
   * A tenant transaction that first locks the company row. It serializes the writes whose rules span
   * the company: members, invites, reference tables and period locks.
   */
  runCompanyWideTransaction<Result>(
    companyId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    return this.runTenantTransaction(companyId, async transaction => {
      await transaction.select({id: companies.id}).from(companies).for('no key update');
      return callback(transaction);
    });
  }

  /** Bypasses row-level security. Only for the queries that run before a company is known. */
  async runUnrestricted<Result>(callback: TransactionCallback<Result>): Promise<Result> {
    const client = await this.pool.connect().catch((error: unknown) => {
      throw createUnavailableError(error);
    });
    const connection = this.connections.get(client) ?? this.registerConnection(client);
    try {
      return await callback(connection.database);
    } catch (error) {
      throw connection.error
        ? createUnavailableError(connection.error)
        : translateDatabaseError(error);
    } finally {
      client.release(connection.error);
    }
  }

  async checkConnection(): Promise<void> {
    await this.runUnrestricted(database => database.execute(sql`select 1`));
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  private registerConnection(client: PoolClient): Connection {
    const connection: Connection = {database: drizzle({client, casing: 'snake_case'})};
    // The pool listens only to idle clients, and an unhandled error event would end the process.
    client.on('error', error => (connection.error = error));
    this.connections.set(client, connection);
    return connection;
  }
}
