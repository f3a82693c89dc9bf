import type { Page } from '@playwright/test';

import { SIGN_IN_CODE } from './support/environment';
import { expect, pressButton, signIn, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/passkeys';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await pressButton(page, 'E-mail me a code');
}

async function expectProjects(page: Page) {
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
}

test('a wrong code is refused, and the right one then signs in', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await requestCode(page, account.email);
  await page.getByLabel('6-digit code').pressSequentially('000000');
  await expect(
    page.getByText('That code is wrong or has expired'),
  ).toBeVisible();

  await page.keyboard.type(SIGN_IN_CODE);

  await expectProjects(page);
});

test('Retry continues once the connection returns', async ({
  page,
  context,
  account,
}) => {
  await page.goto('/');
  await context.setOffline(true);
  await requestCode(page, account.email);
  await expect(page.getByText("Can't sign in right now")).toBeVisible();
  await context.setOffline(false);

  await pressButton(page, 'Retry');

  await expect(page.getByText('Check your e-mail')).toBeVisible();
});

test('the session survives a restart', async ({ page, account }) => {
  await signIn(page, account.email);

  await page.reload();

  await expectProjects(page);
});

test.describe('with a passkey added from the offer', () => {
  test.beforeEach(async ({ page, account }) => {
    await addVirtualAuthenticator(page);
    await signIn(page, account.email);
    await pressButton(page, /Add a passkey/);
    await expect(page.getByText('Passkey added')).toBeVisible();
    await pressButton(page, 'Account');
  });

  test('the passkey signs in', async ({ page }) => {
    await pressButton(page, 'Sign out');

    await pressButton(page, 'Use a passkey');

    await expectProjects(page);
  });

  test('a replayed assertion is refused', async ({ page, request }) => {
    await pressButton(page, 'Sign out');
    const loginRequest = page.waitForRequest('**/auth/passkeys/login');
    await pressButton(page, 'Use a passkey');
    await expectProjects(page);

    const replay = await request.fetch(await loginRequest);

    expect(await replay.json()).toMatchObject({ code: 'invalid_passkey' });
  });

  test('the same device cannot add a second one', async ({ page }) => {
    await pressButton(page, /Add a passkey/);

    await expect(
      page.getByText('This phone already has a passkey'),
    ).toBeVisible();
  });

  test('the passkey stops working once it is removed', async ({ page }) => {
    await pressButton(page, /Remove the passkey/);
    await pressButton(page, 'Remove');
    await expect(page.getByText('Passkey removed')).toBeVisible();
    await pressButton(page, 'Sign out');

    await pressButton(page, 'Use a passkey');

    await expect(page.getByText("That passkey didn't work")).toBeVisible();
  });
});
