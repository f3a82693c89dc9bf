import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { drawPhoto, pickPhotos } from './support/photos';

test('a defect recorded offline reaches the server with its photo', async ({
  page,
  context,
  account,
}) => {
  const records = buildUniqueProject();
  await account.saveRecords(records);
  await signIn(page, account.email);
  await openProject(page, records.project[0].name, 'Tasks');
  await context.setOffline(true);
  await page.getByRole('radio', { name: /^Defects/ }).click();
  await pressButton(page, 'Add defect');
  await pressButton(page, 'Add photo');
  await pickPhotos(page, 'Take photo', [await drawPhoto(page, 800, 600)]);
  await pressButton(page, 'Kitchen');
  await page.getByLabel('What needs fixing?').fill('Hollow tile by the sink');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 to fix')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => account.listRecords('photo')).toHaveLength(1);
  const [photo] = await account.listRecords('photo');
  expect(await account.listRecords('defect')).toMatchObject([
    { id: photo!.defectId, room: 'Kitchen', status: 'open' },
  ]);
});
