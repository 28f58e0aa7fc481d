import { sql, type CompiledQuery, type Expression } from 'kysely';
import type { Db } from './database';

/** One SQL parameter for each of `Values`, bound when the query is executed. */
export type Placeholders<Values> = {
  [Name in keyof Values]: Expression<Exclude<Values[Name], undefined>>;
};

class Placeholder {
  constructor(readonly name: string) {}
}

function createPlaceholders<Values>(names: string[]): Placeholders<Values> {
  const entries = names.map(name => [name, sql.val(new Placeholder(name))]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * Returns a function that executes the query from `buildQuery`, which is called once per set of
 * value names. Use it on hot paths, where building a query takes longer than executing it.
 * A placeholder is compared with `=`, so a null value matches no row.
 */
export function compileOnce<Values extends object, Row>(
  buildQuery: (db: Db, values: Placeholders<Values>) => { compile(db: Db): CompiledQuery<Row> },
): (db: Db, values: Values) => Promise<Row[]> {
  const queriesByNames = new Map<string, CompiledQuery<Row>>();

  function getQuery(db: Db, names: string[]): CompiledQuery<Row> {
    const key = names.join();
    const query = queriesByNames.get(key) ?? buildQuery(db, createPlaceholders(names)).compile(db);
    queriesByNames.set(key, query);
    return query;
  }

  return async (db, values) => {
    const getValue = (name: string) => values[name as keyof Values];
    const names = Object.keys(values).filter(name => getValue(name) !== undefined);
    const query = getQuery(db, names.sort());
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? getValue(parameter.name) : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
