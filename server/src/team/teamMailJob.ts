import type { Membership } from '@treuva/domain/contract/team';
import type { BaseContext } from '../context';
import type { Db } from '../db/database';
import { classifySmtpError } from '../deliveries/smtpFailure';
import { enqueueJob, type Job } from '../jobs/job';
import type { Mail } from '../mail/mailer';

/** `invitedAt` distinguishes a resent invite from the earlier one. */
type InviteKey = Pick<Membership, 'id' | 'invitedAt'>;

interface TeamMailPayload {
  mail: Mail;
  invite?: InviteKey;
}

async function recordFailure({ db, now }: BaseContext, { invite }: TeamMailPayload) {
  if (!invite) return;
  await db
    .updateTable('memberships')
    .set({ mailFailedAt: now })
    .where(eb => eb.and({ ...invite, status: 'invited' }))
    .execute();
}

export const teamMailJob: Job<TeamMailPayload> = {
  name: 'send_team_mail',
  lane: 'default',
  // The pauses between 13 attempts add up to about a day.
  maxAttempts: 13,
  async run(context, payload) {
    const { mailer, logger } = context.services;
    try {
      await mailer.send(payload.mail);
    } catch (error) {
      const { isPermanent, reason } = classifySmtpError(error);
      if (!isPermanent) throw error;
      logger.warn({ reason }, 'team mail rejected');
      await recordFailure(context, payload);
    }
  },
  recordFailure,
};

/** If the mail cannot be delivered, `invite` is marked. */
export function queueTeamMail(db: Db, mail: Mail, invite?: InviteKey): Promise<void> {
  return enqueueJob(db, teamMailJob, {
    mail: { ...mail, messageKey: crypto.randomUUID() },
    invite,
  });
}
