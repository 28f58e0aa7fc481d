import { afterAll, expect, it, vi } from 'vitest';
import { getDatabaseUrl } from '../../../dev/databases';
import { createLogger } from '../logger';
import { compileOnce } from './compileOnce';
import { connectDatabase } from './database';

const db = connectDatabase(getDatabaseUrl('postgres'), createLogger('error'));
afterAll(() => db.destroy());

function buildEchoQuery(db, values) {
  return db.selectNoFrom(Object.entries(values).map(([name, value]) => value.as(name)));
}

it('binds new values to the query that it built on the first call', async () => {
  const buildQuery = vi.fn(buildEchoQuery);
  const echoValues = compileOnce(buildQuery);
  const first = { firstName: 'Anna', city: 'Bern' };
  const second = { city: null, firstName: "D'Alberto" };

  expect(await echoValues(db, first)).toEqual([first]);
  expect(await echoValues(db, second)).toEqual([second]);
  expect(buildQuery).toHaveBeenCalledOnce();
});

it('builds another query for other names, and leaves out undefined values', async () => {
  const echoValues = compileOnce(buildEchoQuery);
  await echoValues(db, { firstName: 'Anna', city: 'Bern' });

  const rows = await echoValues(db, { firstName: 'Luca', city: undefined });
  expect(rows).toStrictEqual([{ firstName: 'Luca' }]);
});
