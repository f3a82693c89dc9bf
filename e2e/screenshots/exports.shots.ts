import { buildDefect } from '../../test/factories';
import { capture } from '../support/capture';
import {
  buildUniqueProject,
  expect,
  openProject,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support/fixtures';
import { drawDemoPhotos, pickPhotos } from '../support/photos';

const EXPORTS = '**/projects/*/exports/*';

test('share sheet', async ({ page, account }) => {
  const plan = buildUniqueProject();
  await account.saveRecords(plan);
  await signIn(page, account.email);
  await openProject(page, plan.project[0].name, 'Tasks');

  await pressButton(page, 'Share');
  await expect(page.getByText('Add a defect first')).toBeVisible();
  await capture(page, 'share-empty');
  await pressButton(page, 'Close');

  await openTab(page, 'Timeline');
  await pressButton(page, 'Share');
  await capture(page, 'share');

  await page.route(EXPORTS, route => route.abort());
  await pressButton(page, /^Estimate and timeline/);
  await expect(page.getByText("Couldn't prepare the file")).toBeVisible();
  await capture(page, 'share-error');

  // A handler that never answers keeps the download pending.
  await page.route(EXPORTS, () => {});
  await pressButton(page, 'Retry');
  await expect(page.getByText('Preparing…')).toBeVisible();
  await capture(page, 'share-preparing');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await pressButton(page, 'Share');
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture(page, 'share-offline');
});

test('a defect photo that is not uploaded', async ({ page, account }) => {
  const plan = buildUniqueProject();
  const { id: projectId, name } = plan.project[0];
  const defect = buildDefect({ projectId, description: 'Hollow tile' });
  await account.saveRecords({ ...plan, defect: [defect] });
  await page.route('**/photos', route => route.abort());
  await signIn(page, account.email);
  await openProject(page, name, 'Tasks');
  await page.getByRole('radio', { name: /^Defects/ }).click();
  await pressButton(page, /^Hollow tile/);
  await pressButton(page, 'Add photo');
  await pickPhotos(page, 'Take photo', (await drawDemoPhotos()).slice(-1));
  await expect(
    page.getByRole('button', { name: 'Defect photo' }),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Share');
  await expect(page.getByText("aren't uploaded yet")).toBeVisible();
  await capture(page, 'share-photos-waiting');
});
