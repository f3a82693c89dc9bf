import type { Page } from '@playwright/test';

import { API_URL, SIGN_IN_CODE } from './support/environment';
import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { TestAccount } from './support/TestAccount';

async function deleteAccount(page: Page) {
  await pressButton(page, 'Account');
  await pressButton(page, 'Delete my data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your data has been deleted')).toBeVisible();
}

async function expectSignInScreen(page: Page) {
  await expect(
    page.getByRole('button', { name: 'E-mail me a code' }),
  ).toBeVisible();
}

test.beforeEach(async ({ page, account }) => {
  await account.saveRecords(buildUniqueProject({ name: 'Tampines resale' }));
  await account.saveRecords(buildUniqueProject({ name: 'Bishan flat' }));
  await signIn(page, account.email);
  await expect(page.getByText('Bishan flat')).toBeVisible();
});

test('check 12: deleting signs the user out, and signing in again shows the empty state', async ({
  page,
  account,
}) => {
  await deleteAccount(page);
  await expectSignInScreen(page);

  await signIn(page, account.email);

  await expect(page.getByText('Start your first renovation')).toBeVisible();
});

test('a second device with an offline edit is signed out and restores nothing', async ({
  page,
  secondDevice,
  account,
}) => {
  await signIn(secondDevice, account.email);
  await openProject(secondDevice, 'Bishan flat', 'Estimate');
  await secondDevice.context().setOffline(true);
  await pressButton(secondDevice, 'Set as budget');
  await expect(secondDevice.getByText('Budget set to')).toBeVisible();
  await deleteAccount(page);
  const newAccount = await TestAccount.signIn(account.email);

  await secondDevice.context().setOffline(false);

  await expectSignInScreen(secondDevice);
  expect(await newAccount.listRecords('project')).toEqual([]);
});

test('the web page deletes the account by e-mailed code', async ({
  page,
  account,
}) => {
  await page.goto(`${API_URL}/delete-account`);
  await page.getByLabel('E-mail').fill(account.email);
  await pressButton(page, 'E-mail me a code');
  await page.getByLabel('6-digit code').fill(SIGN_IN_CODE);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my data');
  await expect(page.getByText('Your data is deleted')).toBeVisible();

  await page.goto('/');

  await expectSignInScreen(page);
});
