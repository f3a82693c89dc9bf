import { capture } from '../support/capture';
import { API_URL, SIGN_IN_CODE } from '../support/environment';
import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
  test,
} from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/passkeys';
import { TestAccount } from '../support/TestAccount';

test('signing in', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('Use a passkey')).toBeVisible();
  await capture(page, 'sign-in');
  await pressButton(page, 'Privacy notice');
  await capture(page, 'sign-in-privacy');
  await pressButton(page, 'Close');

  const emailField = page.getByLabel('E-mail', { exact: true });
  await emailField.fill('mei.tan@example');
  await pressButton(page, 'E-mail me a code');
  await capture(page, 'sign-in-invalid');

  await emailField.fill('mei.tan@example.com');
  await context.setOffline(true);
  await pressButton(page, 'E-mail me a code');
  await expect(page.getByText("Can't sign in right now")).toBeVisible();
  await capture(page, 'sign-in-unavailable');
  await context.setOffline(false);

  await pressButton(page, 'Retry');
  await page.getByLabel('6-digit code').fill('481');
  await capture(page, 'sign-in-code');
  await page.getByLabel('6-digit code').fill('481000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await capture(page, 'sign-in-code-wrong');
});

test('sign-in refusals', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.route('**/sync', route =>
    route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
  );
  await page.reload();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await capture(page, 'sign-in-session-ended');

  await page.route('**/auth/code', route =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await page.reload();
  await page.getByLabel('E-mail', { exact: true }).fill(account.email);
  await pressButton(page, 'E-mail me a code');
  await expect(page.getByText('too many codes')).toBeVisible();
  await capture(page, 'sign-in-rate-limited');
});

test('account', async ({ page, context }) => {
  const account = await TestAccount.signIn(
    'tan.mei.ling.and.ravi.kumar.renovation@example.com',
  );
  await account.saveRecords(buildUniqueProject({ name: 'Tampines resale' }));
  await account.saveRecords(buildUniqueProject({ name: 'Bishan flat' }));
  await addVirtualAuthenticator(page);
  await signIn(page, account.email);
  await expect(page.getByText('Add a passkey')).toBeVisible();
  await capture(page, 'account-passkey-offer');

  await pressButton(page, 'Account');
  await capture(page, 'account');
  await pressButton(page, /Add a passkey/);
  await expect(page.getByText('Browser preview')).toBeVisible();
  await expect(page.getByText('Passkey added')).toBeHidden();
  await capture(page, 'account-passkeys');

  await pressButton(page, 'Delete my data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await capture(page, 'account-delete');
  await context.setOffline(true);
  await expect(page.getByText('Connect to delete your data')).toBeVisible();
  await capture(page, 'account-delete-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openProject(page, 'Bishan flat', 'Estimate');
  await pressButton(page, 'Set as budget');
  await expect(page.getByText('Budget set to')).toBeVisible();
  await expect(page.getByText('Budget set to')).toBeHidden();
  await pressButton(page, 'Back');
  await pressButton(page, 'Account');
  await capture(page, 'account-offline');
  await pressButton(page, 'Sign out');
  await capture(page, 'account-sign-out-warning');
});

test('the deletion web page', async ({ page, account }) => {
  await page.goto(`${API_URL}/delete-account`);
  await capture(page, 'web-delete');
  await page.getByLabel('E-mail').fill(account.email);
  await pressButton(page, 'E-mail me a code');
  await page.getByLabel('6-digit code').fill(SIGN_IN_CODE);
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButton(page, 'Delete my data');
  await capture(page, 'web-delete-error');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my data');
  await capture(page, 'web-delete-done');
});
