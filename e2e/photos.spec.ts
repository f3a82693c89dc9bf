import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import {
  blockCamera,
  drawPhoto,
  pickPhotos,
  uploadPhoto,
} from './support/photos';
import type { TestAccount } from './support/TestAccount';

type Point = { x: number; y: number };

async function createProject(account: TestAccount) {
  const records = buildUniqueProject();
  await account.saveRecords(records);
  return records.project[0];
}

/** Moves each finger from its first point to its second. */
async function dragFingers(page: Page, ...fingers: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 16;
  for (let step = 0; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([start, end], id) => ({
        id,
        x: start.x + ((end.x - start.x) * step) / stepCount,
        y: start.y + ((end.y - start.y) * step) / stepCount,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function openViewer(page: Page, account: TestAccount) {
  const project = await createProject(account);
  const photo = await drawPhoto(page, 800, 600);
  for (const caption of ['Older', 'Newer']) {
    await uploadPhoto(account, project.id, photo, { caption });
  }
  await signIn(page, account.email);
  await openProject(page, project.name, 'Photos');
  await pressButton(page, 'Progress photo: Newer');
  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
}

const swipeLeft = (page: Page) =>
  dragFingers(page, [
    { x: 330, y: 380 },
    { x: 60, y: 380 },
  ]);

const spreadFingers = (page: Page) =>
  dragFingers(
    page,
    [
      { x: 155, y: 380 },
      { x: 45, y: 380 },
    ],
    [
      { x: 235, y: 380 },
      { x: 345, y: 380 },
    ],
  );

const getPhotoBox = async (page: Page) =>
  (await page.getByTestId('current-photo').boundingBox())!;

test('acceptance 10: a denied permission shows the explanation and the settings button', async ({
  page,
  account,
}) => {
  const project = await createProject(account);
  await signIn(page, account.email);
  await blockCamera(page);
  await openProject(page, project.name, 'Photos');

  await pressButton(page, 'Add photo');

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Choose from gallery' }),
  ).toBeEnabled();
});

test('a photo taken offline reaches a second device after a restart', async ({
  page,
  context,
  account,
  secondDevice,
}) => {
  const project = await createProject(account);
  await signIn(page, account.email);
  await openProject(page, project.name, 'Photos');
  await context.setOffline(true);
  await pressButton(page, 'Add photo');
  await pickPhotos(page, 'Take photo', [await drawPhoto(page, 4000, 3000)]);
  await page.getByLabel('Caption').fill('Ponding test');
  await pressButton(page, 'Save');
  await expect(page.getByText('Waiting', { exact: true }).last()).toBeVisible();

  await page.close();
  await context.setOffline(false);
  expect(await account.listRecords('photo')).toEqual([]);
  await (await context.newPage()).goto('/');

  await expect
    .poll(() => account.listRecords('photo'))
    .toMatchObject([{ caption: 'Ponding test', width: 2000, height: 1500 }]);
  await signIn(secondDevice, account.email);
  await openProject(secondDevice, project.name, 'Photos');
  await expect(
    secondDevice
      .getByRole('button', { name: 'Progress photo: Ponding test' })
      .locator('img'),
  ).toHaveJSProperty('naturalWidth', 640);
});

test('a downloaded photo shows after a restart without the server', async ({
  page,
  account,
}) => {
  await openViewer(page, account);
  const image = page.getByTestId('current-photo').locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 800);

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await openProject(
    page,
    (await account.listRecords('project'))[0]!.name,
    'Photos',
  );
  await pressButton(page, 'Progress photo: Newer');

  await expect(image).toHaveJSProperty('naturalWidth', 800);
});

test('a swipe shows the next photo', async ({ page, account }) => {
  await openViewer(page, account);

  await swipeLeft(page);

  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
  await expect
    .poll(async () => Math.round((await getPhotoBox(page)).x))
    .toBe(0);
});

test('a pinch zooms the photo, and a drag then moves it without paging', async ({
  page,
  account,
}) => {
  await openViewer(page, account);

  await spreadFingers(page);
  await expect
    .poll(async () => (await getPhotoBox(page)).width)
    .toBeGreaterThan(600);
  const zoomedBox = await getPhotoBox(page);
  await swipeLeft(page);

  await expect
    .poll(async () => (await getPhotoBox(page)).x)
    .toBeLessThan(zoomedBox.x - 50);
  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
});

test('a grid of 300 photos downloads only the thumbnails near the viewport', async ({
  page,
  account,
}) => {
  test.slow();
  const project = await createProject(account);
  const photo = await drawPhoto(page, 40, 30);
  for (let index = 0; index < 300; index += 1) {
    await uploadPhoto(account, project.id, photo, { caption: `No. ${index}` });
  }
  const downloadedVariants: string[] = [];
  page.on('request', request => {
    const variant = /\/photos\/.+\/(file|thumbnail)$/.exec(request.url())?.[1];
    if (variant && request.method() === 'GET') {
      downloadedVariants.push(variant);
    }
  });
  await signIn(page, account.email);

  await openProject(page, project.name, 'Photos');

  await expect(page.getByText('300 of 300')).toBeVisible();
  const tiles = page.getByRole('button', { name: /^Progress photo/ });
  await expect.poll(() => tiles.count()).toBeGreaterThanOrEqual(15);
  await expect
    .poll(
      async () => (await tiles.count()) - (await tiles.locator('img').count()),
    )
    .toBe(0);
  console.log(`Downloaded ${downloadedVariants.length} of 300 thumbnails.`);
  expect(downloadedVariants.length).toBeLessThanOrEqual(36);
  expect(downloadedVariants).not.toContain('file');
});
