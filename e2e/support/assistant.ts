import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await pressButton(page, 'Send');
}
