import { capture } from '../support/capture';
import {
  expect,
  openProject,
  openTab,
  signIn,
  test,
} from '../support/fixtures';

const DEMO_PHOTO_COUNT = 10;

test('the demo account', async ({ page }) => {
  await signIn(page, 'demo@example.com');
  await expect(page.getByText('Tampines resale')).toBeVisible();
  await expect(page.locator('img').first()).toBeAttached();
  await capture(page, 'demo-projects');

  await openProject(page, 'Tampines resale');
  for (const tab of [
    'Overview',
    'Estimate',
    'Timeline',
    'Tasks',
    'Costs',
    'Photos',
    'Ask',
  ] as const) {
    await openTab(page, tab);
    if (tab === 'Photos') {
      await expect
        .poll(() => page.locator('img').count())
        .toBeGreaterThan(DEMO_PHOTO_COUNT);
    }
    await capture(page, `demo-${tab.toLowerCase()}`);
  }
});
