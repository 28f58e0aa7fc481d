import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { awaitSteps } from './transactions';

const { preparedDb: db } = (await startTestServer()).services;
await sql`create table samples (position serial, value integer primary key)`.execute(db);

beforeEach(() => sql`truncate samples`.execute(db));

function insertValue(transaction, value) {
  return sql`insert into samples (value) values (${value})`.execute(transaction);
}

async function listValues() {
  const { rows } = await sql`select value from samples order by position`.execute(db);
  return rows.map(row => row.value);
}

describe('runTransaction', () => {
  it('executes concurrent statements in the order they were started', async () => {
    await db.runTransaction(transaction =>
      awaitSteps([3, 1, 2].map(value => insertValue(transaction, value))),
    );
    expect(await listValues()).toEqual([3, 1, 2]);
  });

  it('rolls back when the action throws', async () => {
    const result = db.runTransaction(async transaction => {
      await insertValue(transaction, 1);
      throw new Error('refused');
    });
    await expect(result).rejects.toThrow('refused');
    expect(await listValues()).toEqual([]);
  });

  it('stores no statement that was under way when the action threw', async () => {
    for (let microtaskCount = 0; microtaskCount < 15; microtaskCount++) {
      let insert;
      const result = db.runTransaction(async transaction => {
        insert = insertValue(transaction, microtaskCount).catch(() => undefined);
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
        throw new Error('refused');
      });
      await expect(result).rejects.toThrow('refused');
      await insert;
    }
    expect(await listValues()).toEqual([]);
  });

  it('rejects when the action caught the error of a statement', async () => {
    const result = db.runTransaction(async transaction => {
      await insertValue(transaction, 1);
      await insertValue(transaction, 1).catch(() => undefined);
    });
    await expect(result).rejects.toThrow('aborted');
    expect(await listValues()).toEqual([]);
  });

  it('rejects a statement after the transaction has ended', async () => {
    const { transaction } = await db.runTransaction(async transaction => ({ transaction }));
    await expect(insertValue(transaction, 1)).rejects.toThrow('has ended');
    expect(await listValues()).toEqual([]);
  });

  it('rejects a nested transaction, whose commit would end the outer one', async () => {
    const result = db.runTransaction(async transaction => transaction.transaction());
    await expect(result).rejects.toThrow('cannot be nested');
  });

  it('replaces a connection that was lost with statements in the pipeline', async () => {
    const result = db.runTransaction(transaction =>
      awaitSteps([
        insertValue(transaction, 1),
        sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction),
        insertValue(transaction, 2),
      ]),
    );
    await expect(result).rejects.toThrow('terminating connection');
    await db.runTransaction(transaction => insertValue(transaction, 3));
    expect(await listValues()).toEqual([3]);
  });
});

describe('awaitSteps', () => {
  it('throws the error that aborted the transaction, whichever step it came from', async () => {
    const result = db.runTransaction(transaction =>
      awaitSteps([
        insertValue(transaction, 1).then(() => insertValue(transaction, 2)),
        insertValue(transaction, 1),
      ]),
    );
    await expect(result).rejects.toThrow('duplicate key');
  });
});
