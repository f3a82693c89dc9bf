import { expect, openProject, pressButton, test } from './support/fixtures';
import { addCycle, openUnlinkedTasks } from './support/rejections';

test('a link that closes a cycle is rejected, and Discard resolves it', async ({
  account,
  context,
  page,
}) => {
  const tasks = await openUnlinkedTasks(page, account);
  await context.setOffline(true);
  await addCycle(page, account, tasks);

  await context.setOffline(false);
  await pressButton(page, '1 change needs attention');
  await pressButton(page, `Discard ${tasks[0].name}`);
  await pressButton(page, 'Discard change');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  const storedTasks = await account.listRecords('task');
  expect(storedTasks.flatMap(task => task.predecessorIds)).toEqual([
    tasks[0].id,
  ]);
});

test('an edit survives a restart while the server is unreachable, then syncs', async ({
  account,
  page,
}) => {
  const [task] = await openUnlinkedTasks(page, account);
  await page.route('**/sync', route => route.abort());
  await page.getByLabel(`Mark ${task.name} done`).click();
  await expect(
    page.getByRole('button', { name: "Can't sync · 1 change waiting" }),
  ).toBeVisible();

  await page.reload();
  await openProject(page, 'Tampines flat', 'Tasks');
  await expect(page.getByLabel(`Mark ${task.name} done`)).toBeChecked();
  await page.unroute('**/sync');

  await expect
    .poll(() => account.listRecords('task'))
    .toContainEqual(expect.objectContaining({ id: task.id, status: 'done' }));
});
