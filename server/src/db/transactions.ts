import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type KyselyConfig,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import { isDatabaseError } from './errors';
import type { Database } from './schema';

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

function createConfig(pool: PostgresPool): KyselyConfig {
  return { dialect: new PostgresDialect({ pool }), plugins };
}

/**
 * Pipelines concurrent statements, which PostgreSQL executes in the order they were started.
 * Kysely's own Transaction waits for each result before it sends the next statement.
 */
export class DbTransaction extends Kysely<Database> {
  constructor(client: PostgresPoolClient, isOpen: () => boolean) {
    // Checked when the statement is sent: after the rollback, it would commit by itself.
    const query = (text: string, values: readonly unknown[]) =>
      isOpen()
        ? client.query(text, values)
        : Promise.reject(new Error('The transaction has ended'));
    const sharedClient = { query, release: () => undefined } as PostgresPoolClient;
    super(
      createConfig({ connect: () => Promise.resolve(sharedClient), end: () => Promise.resolve() }),
    );
  }

  override transaction(): never {
    throw new Error('Transactions cannot be nested');
  }
}

async function commitTransaction(client: PostgresPoolClient): Promise<void> {
  const { command } = await client.query('commit', []);
  // PostgreSQL answers ROLLBACK if a statement failed, also if its error was caught.
  if (command !== 'COMMIT') throw new Error('The transaction was aborted by a failed statement');
}

export class PooledDb extends Kysely<Database> {
  constructor(private readonly pool: PostgresPool) {
    super(createConfig(pool));
  }

  /** Commits when `action` resolves and rolls back when it rejects. */
  async runTransaction<Result>(action: (db: DbTransaction) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let isOpen = true;
    try {
      const [, result] = await Promise.all([
        client.query('begin', []),
        Promise.resolve(new DbTransaction(client, () => isOpen)).then(action),
      ]);
      isOpen = false;
      await commitTransaction(client);
      client.release();
      return result;
    } catch (error) {
      isOpen = false;
      const [rollback] = await Promise.allSettled([client.query('rollback', [])]);
      const shouldDestroy = rollback.status === 'rejected';
      client.release(shouldDestroy);
      throw error;
    }
  }
}

/**
 * Promise.all() for independent steps of one transaction. A failed statement also fails those
 * sent after it, so this waits for every step and throws the error that caused the others.
 */
export async function awaitSteps<Steps extends readonly Promise<unknown>[] | []>(steps: Steps) {
  for (const outcome of await Promise.allSettled<unknown>(steps)) {
    if (outcome.status === 'rejected' && !isDatabaseError(outcome.reason, 'failedTransaction')) {
      throw outcome.reason;
    }
  }
  return Promise.all(steps);
}
