import type { Db } from '../db/database';
import { classifySmtpError } from '../deliveries/smtpFailure';
import { enqueueJob, type Job } from '../jobs/job';
import type { Mail } from '../mail/mailer';

export const teamMailJob: Job<Mail> = {
  name: 'send_team_mail',
  lane: 'default',
  // The pauses between 13 attempts add up to about a day.
  maxAttempts: 13,
  async run({ services }, mail) {
    try {
      await services.mailer.send(mail);
    } catch (error) {
      const { isPermanent, reason } = classifySmtpError(error);
      if (!isPermanent) throw error;
      services.logger.warn({ reason }, 'team mail rejected');
    }
  },
};

export function queueTeamMail(db: Db, mail: Mail): Promise<void> {
  return enqueueJob(db, teamMailJob, { ...mail, messageKey: crypto.randomUUID() });
}
