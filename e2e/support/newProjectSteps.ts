import type { Page } from '@playwright/test';

import { expect, pressButton } from './fixtures';

interface PropertyDetails {
  name: string;
  group: 'HDB' | 'Condo' | 'Landed';
  propertyTypeId: string;
  floorArea: string;
  ageYears: string;
}

export async function fillProperty(
  page: Page,
  property: PropertyDetails,
): Promise<void> {
  await page.getByLabel('Project name').fill(property.name);
  await page.getByRole('radio', { name: property.group }).click();
  await page.getByLabel('Property type').selectOption(property.propertyTypeId);
  await page.getByLabel('Floor area').fill(property.floorArea);
  await page.getByLabel('Property age').fill(property.ageYears);
}

/** Goes from the Projects screen to step 2. */
export async function openScopeStep(
  page: Page,
  property: PropertyDetails,
): Promise<void> {
  await pressButton(page, 'New project');
  await fillProperty(page, property);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
}

export async function toggleCategory(page: Page, name: string): Promise<void> {
  await page
    .getByRole('checkbox')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}
