import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { SIGN_IN_CODE } from './environment';
import { TestAccount } from './TestAccount';
import type { Project } from '../../src/shared/api/records';
import { addCalendarDays } from '../../src/shared/domain/calendar/calendarDate';
import type { ProjectTabRoutes } from '../../src/shared/ui/routes';
import { buildPlannedProject } from '../../test/buildPlannedProject';

export { expect };

export const test = baseTest.extend<{
  account: TestAccount;
  secondDevice: Page;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  account: async ({}, use) => use(await TestAccount.signIn()),

  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },

  secondDevice: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

/** Returns the date `dayCount` days from today in Singapore, the browser's time zone. */
export function getRelativeDate(dayCount: number): string {
  return addCalendarDays(
    new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Singapore' }),
    dayCount,
  );
}

/** The records of a new project with a unique id, starting in two weeks unless overridden. */
export function buildUniqueProject(overrides: Partial<Project> = {}) {
  return buildPlannedProject({
    id: randomUUID(),
    startDate: getRelativeDate(14),
    ...overrides,
  });
}

export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await pressButton(page, 'E-mail me a code');
  await page.getByLabel('6-digit code').fill(SIGN_IN_CODE);
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
}

export async function openTab(
  page: Page,
  name: keyof ProjectTabRoutes,
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Opens a project from the Projects screen. */
export async function openProject(
  page: Page,
  name: string,
  tab: keyof ProjectTabRoutes = 'Overview',
): Promise<void> {
  await page.getByText(name, { exact: true }).click();
  await openTab(page, tab);
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
