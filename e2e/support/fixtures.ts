import { test as base, expect } from '@playwright/test';
import { openSignedIn } from '../../dev/browserSession';
import { connectDatabase } from '../../server/src/db/database';
import { createLogger } from '../../server/src/logger';

export { expect };

export const test = base.extend({
  /** `{ url, db, appUrl, inboxUrl, getMailsTo }`. The functions in dev/accounts.ts accept it. */
  server: [
    async ({ browserName: _browserName }, use) => {
      const addresses = JSON.parse(process.env.E2E_ADDRESSES);
      const db = connectDatabase(addresses.databaseUrl, createLogger('error'));
      const getMailsTo = async address => {
        const response = await fetch(
          `${addresses.inboxUrl}/mails?to=${encodeURIComponent(address)}`,
        );
        return response.json();
      };
      await use({ ...addresses, db, getMailsTo });
      await db.destroy();
    },
    { scope: 'worker' },
  ],

  /** Fails the test if the page throws an uncaught exception. */
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await use(page);
    expect(pageErrors).toEqual([]);
  },

  /** `openApp(client, language = 'en')` opens Home, signed in as `client`. */
  openApp: async ({ page, server }, use) => {
    await use(async (client, language = 'en') => {
      await server.db
        .updateTable('users')
        .set({ language })
        .where('id', '=', client.user.id)
        .execute();
      await openSignedIn(page, server.appUrl, client);
    });
  },
});
