import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { expect, pressButton } from './fixtures';
import type { TestAccount } from './TestAccount';
import { CAMERA_PERMISSION_KEY } from '../../dev/standIns/localStoragePermissions';
import type { Photo } from '../../src/shared/api/records';

export interface DemoPhoto extends Pick<Photo, 'caption' | 'kind' | 'source'> {
  /** A JPEG in base64. */
  content: string;
}

/** Four inspiration photos, then six progress photos. */
export async function drawDemoPhotos(): Promise<DemoPhoto[]> {
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.demo_photos'],
    { maxBuffer: 20_000_000 },
  );
  return JSON.parse(stdout) as DemoPhoto[];
}

/** Uploads through the API. `fields` replace those of the demo photo. */
export async function uploadPhoto(
  account: TestAccount,
  projectId: string,
  { content, ...demoFields }: DemoPhoto,
  fields: Partial<Record<keyof Photo, string>> = {},
): Promise<void> {
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(content, 'base64')]), 'photo.jpg');
  for (const [name, value] of Object.entries({ ...demoFields, ...fields })) {
    body.append(name, value);
  }
  const response = await fetch(`${API_URL}/projects/${projectId}/photos`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}` },
    body,
  });
  expect(response.status, await response.text()).toBe(201);
}

/** Draws a plain JPEG in the browser. */
export async function drawPhoto(
  page: Page,
  width: number,
  height: number,
): Promise<DemoPhoto> {
  const dataUrl = await page.evaluate(
    size =>
      Object.assign(document.createElement('canvas'), size).toDataURL(
        'image/jpeg',
      ),
    { width, height },
  );
  const content = dataUrl.slice(dataUrl.indexOf(',') + 1);
  return { content, caption: '', kind: 'progress', source: 'own' };
}

/** Picks `photos` from the open source sheet. */
export async function pickPhotos(
  page: Page,
  source: 'Take photo' | 'Choose from gallery',
  photos: DemoPhoto[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, source);
  await (
    await fileChooser
  ).setFiles(
    photos.map(({ content }, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(content, 'base64'),
    })),
  );
}

export async function blockCamera(page: Page): Promise<void> {
  await page.evaluate(
    key => localStorage.setItem(key, 'blocked'),
    CAMERA_PERMISSION_KEY,
  );
}
