import { isDeepStrictEqual } from 'node:util';
import type { ApiClient } from '../../../dev/apiClient';
import { assertCompanyMatches } from './assertions';
import type { Model } from './model/model';
import { applyExchange, describeExchange, type Exchange } from './requests';

function listPermutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map(rest => [item, ...rest]),
  );
}

/** Returns a copy of `model` after a serial order of `exchanges` that explains their outcomes. */
export async function applyConcurrentExchanges(
  client: ApiClient,
  model: Model,
  exchanges: Exchange[],
): Promise<Model> {
  const candidates: Model[] = [];
  const errors: unknown[] = [];
  for (const order of listPermutations(exchanges)) {
    const candidate = structuredClone(model);
    try {
      for (const exchange of order) applyExchange(candidate, exchange);
      if (!candidates.some(other => isDeepStrictEqual(other, candidate)))
        candidates.push(candidate);
    } catch (error) {
      errors.push(error);
    }
  }
  if (candidates.length === 1) return candidates[0];

  // Several orders give these responses, so the stored records and postings decide.
  for (const candidate of candidates) {
    try {
      await assertCompanyMatches(client, candidate);
      return candidate;
    } catch (error) {
      errors.push(error);
    }
  }
  const descriptions = exchanges.map(describeExchange).join('\n');
  throw new AggregateError(errors, `No serial order explains:\n${descriptions}`);
}
