import { addDays, addMonths, getMonthRange, toMonth, toZurichDate } from '@treuva/domain/dates';
import sharp from 'sharp';
import { createOwner, type MemberClient } from '../accounts';
import type { LocalServer } from '../localServer';
import { createSentInvoice } from '../sampleRecords';
import { importDemoStatement } from './bankStatement';
import { scheduleBookkeeping } from './bookkeeping';
import { createDemoTeam, inviteDemoUser, type DemoTeam } from './demoTeam';
import { LOGO_SVG, SECOND_COMPANY, TEAM } from './masterData';
import { schedulePurchases } from './purchases';
import { scheduleSales } from './sales';
import { createTimeline } from './timeline';
import { scheduleVatReturns } from './vatReturns';

const MONTH_COUNT = 18;

async function uploadLogo(owner: MemberClient): Promise<void> {
  const bytes = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  const { fileId } = await owner.upload('uploadFile', { fileName: 'logo.png', bytes });
  await owner.call('updateCompany', { logoFileId: fileId });
}

async function createSecondCompany(server: LocalServer): Promise<void> {
  const owner = await createOwner(server, SECOND_COMPANY, 'beat.roth@treuva.test');
  await inviteDemoUser(server, owner, 'operator');
  await createSentInvoice(owner, {
    lines: [{ description: 'Heckenschnitt', quantity: '14', unit: 'h', unitPrice: '78' }],
  });
}

export async function hasDemoCompany({ db }: LocalServer): Promise<boolean> {
  const owners = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', TEAM.owner.email)
    .execute();
  return owners.length > 0;
}

/** Replays 18 months up to the server's current date through the HTTP API. */
export async function seedDemoCompany(server: LocalServer): Promise<DemoTeam> {
  const today = toZurichDate(server.clock.now());
  const startDate = getMonthRange(addMonths(toMonth(today), -MONTH_COUNT)).from;
  const timeline = createTimeline(server.clock, startDate);

  const team = await createDemoTeam(server);
  await uploadLogo(team.owner);
  await scheduleSales(team, timeline);
  await schedulePurchases(team, timeline);
  scheduleBookkeeping(team, timeline);
  scheduleVatReturns(team, timeline);
  timeline.schedule(addDays(today, -40), () => createSecondCompany(server));
  await timeline.run();
  await importDemoStatement(team, today);
  return team;
}
