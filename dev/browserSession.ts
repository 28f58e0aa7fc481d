import type { Page } from '@playwright/test';
import type { UserClient } from './accounts';

/** Opens the app signed in as `client`, by storing what a sign-in on this device would store. */
export async function openSignedIn(
  page: Page,
  appUrl: string,
  client: UserClient & { companyId?: string },
): Promise<void> {
  const { token, refreshToken, companyId = null } = client;
  const storedValues = {
    secret: { token, refreshToken, serverUrl: `${appUrl}/api` },
    'session/v1': { profile: await client.call('getProfile'), preferredCompanyId: companyId },
  };
  // Any page on the app's origin gives access to its localStorage.
  await page.goto(`${appUrl}/api/health`);
  for (const [key, value] of Object.entries(storedValues)) {
    await page.evaluate(`localStorage.setItem('${key}', ${JSON.stringify(JSON.stringify(value))})`);
  }
  await page.goto(appUrl);
}
