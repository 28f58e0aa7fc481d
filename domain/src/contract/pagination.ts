import { createIntegerSchema } from '../schemas/primitives';
import { createTextSchema } from '../schemas/text';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export interface PageInput {
  limit?: number;
  cursor?: string;
}

export const pageFields = {
  limit: createIntegerSchema(1, MAX_PAGE_SIZE),
  cursor: createTextSchema(2000),
};
