import pg from 'pg';

const SQL_STATES = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  failedTransaction: '25P02',
  deadlock: '40P01',
};

export function isDatabaseError(
  error: unknown,
  kind: keyof typeof SQL_STATES,
): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === SQL_STATES[kind];
}
