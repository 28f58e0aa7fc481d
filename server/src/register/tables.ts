import type { RegisterRecord } from '@treuva/domain/contract/register';
import type { Timestamp } from '@treuva/domain/dates';
import type { JSONColumnType } from 'kysely';

export interface RegisterTables {
  registerCache: {
    query: string;
    records: JSONColumnType<RegisterRecord[]>;
    expiresAt: Timestamp;
  };
}
