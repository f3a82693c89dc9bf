import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, openTab, pressButton, test } from '../support/fixtures';
import { drawPhoto, pickPhotos } from '../support/photos';
import { addCycle, openUnlinkedTasks } from '../support/rejections';

test('sync states', async ({ account, context, page }) => {
  const tasks = await openUnlinkedTasks(page, account);
  await context.setOffline(true);
  await addCycle(page, account, tasks);
  await pressButton(page, /^Offline/);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture(page, 'sync-offline');

  await page.route('**/sync', route => route.abort());
  await context.setOffline(false);
  await expect(page.getByText("Can't sync right now")).toBeVisible();
  await capture(page, 'sync-failed');

  await page.unroute('**/sync');
  await pressButton(page, 'Sync now');
  await expect(
    page.getByText('Needs attention', { exact: true }),
  ).toBeVisible();
  await expect(page.getByText("A change couldn't be synced")).toBeVisible();
  await expect(page.getByText("A change couldn't be synced")).toBeHidden();
  await capture(page, 'sync-rejected');

  await pressButton(page, `Discard ${tasks[0].name}`);
  await capture(page, 'sync-discard');

  await pressButton(page, 'Discard change');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await capture(page, 'sync-done');
});

test('photos waiting', async ({ account, context, page }) => {
  const [task] = await openUnlinkedTasks(page, account);
  await context.setOffline(true);
  await page.getByLabel(`Mark ${task.name} done`).click();
  await openTab(page, 'Photos');
  await pressButton(page, 'Add photo');
  const photo = await drawPhoto(page, 400, 300);
  await pickPhotos(page, 'Choose from gallery', [photo, photo]);
  await pressButton(page, 'Save');
  await pressButton(page, /^Offline/);
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await capture(page, 'sync-photos-offline');

  await page.route('**/photos', route => route.abort());
  await context.setOffline(false);
  await expect(page.getByText('Almost everything is synced')).toBeVisible();
  await expect(page.getByText('Your changes are synced')).toBeHidden();
  await capture(page, 'sync-photos-waiting');
});

test('project deleted on another device', async ({
  account,
  context,
  page,
}) => {
  const [{ projectId }] = await openUnlinkedTasks(page, account);
  await context.setOffline(true);
  await fetch(`${API_URL}/projects/${projectId}`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${account.token}` },
  });
  await context.setOffline(false);

  await expect(page.getByText('This project was deleted')).toBeVisible({
    timeout: 45_000,
  });
  await capture(page, 'project-deleted');
});
