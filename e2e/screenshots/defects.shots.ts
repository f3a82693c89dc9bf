import { buildDefect, buildVendor } from '../../test/factories';
import { capture } from '../support/capture';
import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
  test,
} from '../support/fixtures';
import { drawDemoPhotos, uploadPhoto } from '../support/photos';

const DEFECTS = [
  ['Kitchen', 'Top cabinet door rubs against the hood', 'open', 9],
  ['Kitchen', 'Gap in the silicone behind the sink', 'fixed', 1],
  [
    'Living room',
    'Two hollow tiles by the window, and the skirting has come away along the whole wall',
    'open',
    7,
  ],
  ['Master bathroom', 'Water pools in the shower', 'checked', 2],
  ['Study', 'Paint drips on the door frame', 'checked', null],
] as const;

test('an empty list and a new defect', async ({ page, account }) => {
  const records = buildUniqueProject();
  await account.saveRecords(records);
  await signIn(page, account.email);
  await openProject(page, records.project[0].name, 'Tasks');
  await page.getByRole('radio', { name: /^Defects/ }).click();
  await capture(page, 'defects-empty');

  await pressButton(page, 'Add defect');
  await capture(page, 'defects-new');

  await pressButton(page, 'Save');
  await capture(page, 'defects-new-errors');

  await pressButton(page, 'Kitchen');
  await page.getByLabel('What needs fixing?').fill('Chipped worktop');
  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: /^Checked/ }).click();
  await capture(page, 'defects-filtered-empty');
});

test('a list of defects', async ({ page, account }) => {
  const records = buildUniqueProject();
  const demoPhotos = await drawDemoPhotos();
  const projectId = records.project[0].id;
  const vendor = buildVendor({ projectId, name: 'Oakline Interiors' });
  await account.saveRecords({ ...records, vendor: [vendor] });
  for (const [room, description, status, photoIndex] of DEFECTS) {
    const defect = buildDefect({
      projectId,
      room,
      description,
      status,
      vendorId: vendor.id,
    });
    await account.saveRecords({ defect: [defect] });
    if (photoIndex !== null) {
      await uploadPhoto(account, projectId, demoPhotos[photoIndex]!, {
        kind: 'defect',
        caption: '',
        defectId: defect.id,
      });
    }
  }
  await signIn(page, account.email);
  await openProject(page, records.project[0].name, 'Tasks');
  await page.getByRole('radio', { name: /^Defects/ }).click();
  await expect(page.locator('img').nth(3)).toBeAttached();
  await capture(page, 'defects-list');

  await pressButton(page, /^Top cabinet door/);
  await capture(page, 'defects-edit');
});
