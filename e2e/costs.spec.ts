import type { Page } from '@playwright/test';

import { buildExpense, buildTask } from '../test/factories';
import {
  buildUniqueProject,
  expect,
  getRelativeDate,
  openProject,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { drawPhoto, pickPhotos } from './support/photos';

const NAME = 'Tampines flat';
const DESTRUCTIVE_COLOR = 'rgb(211, 32, 32)';

async function addExpense(
  page: Page,
  amount: string,
  note: string,
): Promise<void> {
  await pressButton(page, 'Add expense');
  await page.getByLabel('Amount').fill(amount);
  await page.getByLabel('Category', { exact: true }).selectOption('flooring');
  await page.getByLabel('Note').fill(note);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Costs' })).toBeVisible();
}

test('check 8: expenses above the budget turn the bar red and show the amount over', async ({
  page,
  account,
}) => {
  await account.saveRecords(buildUniqueProject({ name: NAME }));
  await signIn(page, account.email);
  await openProject(page, NAME);
  await pressButton(page, 'Set a budget');
  await page.getByLabel('Budget', { exact: true }).fill('10,000');
  await pressButton(page, 'Save budget');

  await openTab(page, 'Costs');
  await addExpense(page, '6000', 'Vinyl');
  await addExpense(page, '5000', 'Skirting');
  await openTab(page, 'Overview');

  await expect(page.getByText('$1,000 over budget')).toBeVisible();
  const bar = page.getByRole('progressbar', {
    name: /\$11,000 committed of a \$10,000 budget/,
  });
  await expect(bar.getByTestId('progress-fill').first()).toHaveCSS(
    'background-color',
    DESTRUCTIVE_COLOR,
  );
});

test('check 9: approving a change order raises the forecast and moves Handover', async ({
  page,
  account,
}) => {
  await page.clock.setFixedTime('2027-03-01T10:00:00+08:00');
  const { project } = buildUniqueProject({
    name: NAME,
    startDate: '2027-03-01',
  });
  const projectId = project[0].id;
  await account.saveRecords({
    project,
    task: [
      buildTask({ projectId, durationDays: 59 }),
      buildTask({
        projectId,
        name: 'Handover',
        durationDays: 1,
        isHandover: true,
        isMilestone: true,
      }),
    ],
  });
  await signIn(page, account.email);
  await openProject(page, NAME);
  const readForecast = async () =>
    Number(
      (
        await page.getByRole('button', { name: /^Forecast/ }).innerText()
      ).replace(/\D/g, ''),
    );
  const forecastBefore = await readForecast();
  await expect(page.getByText('Sat 8 May', { exact: true })).toBeVisible();

  await openTab(page, 'Costs');
  await page.getByRole('radio', { name: 'Changes' }).click();
  await pressButton(page, 'Add change order');
  await page.getByLabel('Title').fill('Extra power points');
  await page.getByLabel('Cost difference').fill('2000');
  await page.getByLabel('Days added', { exact: true }).fill('3');
  await pressButton(page, 'Save');
  await pressButton(page, 'Approve: Extra power points');
  await pressButton(page, 'Approve change');
  await openTab(page, 'Overview');

  await expect(page.getByText('Wed 12 May', { exact: true })).toBeVisible();
  expect((await readForecast()) - forecastBefore).toBe(2000);
});

test('check 11: an expense added offline reaches a second device after reconnecting', async ({
  page,
  secondDevice,
  account,
}) => {
  await account.saveRecords(buildUniqueProject({ name: NAME }));
  await signIn(page, account.email);
  await openProject(page, NAME, 'Costs');

  await page.context().setOffline(true);
  await addExpense(page, '120.50', 'Door handles');
  await expect(
    page.getByRole('button', { name: /^Offline · .* waiting to sync/ }),
  ).toBeVisible();
  expect(await account.listRecords('expense')).toEqual([]);
  await page.context().setOffline(false);
  await expect.poll(() => account.listRecords('expense')).toHaveLength(1);

  await signIn(secondDevice, account.email);
  await openProject(secondDevice, NAME, 'Costs');
  await expect(
    secondDevice.getByRole('button', { name: /^Door handles.*\$120\.50/ }),
  ).toBeVisible();
});

test('a receipt added in a new expense is uploaded with that expense', async ({
  page,
  account,
}) => {
  await account.saveRecords(buildUniqueProject({ name: NAME }));
  await signIn(page, account.email);
  await openProject(page, NAME, 'Costs');
  await pressButton(page, 'Add expense');
  await page.getByLabel('Amount').fill('45');
  await page.getByLabel('Category', { exact: true }).selectOption('flooring');

  await pressButton(page, 'Add receipt');
  await pickPhotos(page, 'Take photo', [await drawPhoto(page, 600, 800)]);
  await page.getByRole('button', { name: /^Receipt photo/ }).waitFor();
  await pressButton(page, 'Save');

  await expect.poll(() => account.listRecords('photo')).toHaveLength(1);
  const [expense] = await account.listRecords('expense');
  expect(await account.listRecords('photo')).toMatchObject([
    { kind: 'receipt', expenseId: expense?.id },
  ]);
});

test('a list of 5,000 expenses mounts only the rows near the screen', async ({
  page,
  account,
}) => {
  const records = buildUniqueProject({ name: NAME });
  const projectId = records.project[0].id;
  const expenses = Array.from({ length: 5000 }, (_, index) =>
    buildExpense({
      projectId,
      note: `Item ${index}`,
      amount: 10,
      paid: true,
      date: getRelativeDate(-Math.floor(index / 20)),
    }),
  );
  await account.saveRecords({ ...records, expense: expenses });
  await signIn(page, account.email);

  await openProject(page, NAME, 'Costs');

  await expect(page.getByText('$50,000.00').first()).toBeVisible({
    timeout: 60_000,
  });
  const rows = page.getByRole('button', { name: /^Item \d+/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});
