import type { Db } from '../db/database';
import { enqueueJob, type Job } from '../jobs/job';
import type { Mail } from '../mail/mailer';

export const teamMailJob: Job<Mail> = {
  name: 'send_team_mail',
  lane: 'default',
  // The pauses between 13 attempts add up to about a day.
  maxAttempts: 13,
  run: ({ services }, mail) => services.mailer.send(mail),
};

export function queueTeamMail(db: Db, mail: Mail): Promise<void> {
  return enqueueJob(db, teamMailJob, { ...mail, messageKey: crypto.randomUUID() });
}
