import { addSeconds } from '@treuva/domain/dates';
import type { Job } from '../jobs/job';

/** A phone that was offline for weeks can still replay a request. */
const IDEMPOTENCY_KEY_LIFETIME_SECONDS = 90 * 24 * 3600;

export const deleteExpiredRowsJob: Job = {
  name: 'delete_expired_rows',
  lane: 'default',
  maxAttempts: 3,
  schedule: '10 2 * * *',
  async run({ db, now }) {
    for (const table of ['signInCodes', 'sessions', 'registerCache'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', now).execute();
    }
    await db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', addSeconds(now, -IDEMPOTENCY_KEY_LIFETIME_SECONDS))
      .execute();
  },
};
