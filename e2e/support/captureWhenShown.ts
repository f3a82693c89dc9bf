import { expect, type Page } from '@playwright/test';

import { capture } from './capture';

export async function captureWhenShown(
  page: Page,
  text: string,
  name: string,
): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await capture(page, name);
}
