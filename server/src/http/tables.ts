import type { Timestamp } from '@treuva/domain/dates';
import type { ColumnType } from 'kysely';

export interface HttpTables {
  idempotencyKeys: {
    userId: string;
    keyHash: string;
    requestHash: string;
    response: ColumnType<unknown, never, string>;
    createdAt: Timestamp;
  };
}
