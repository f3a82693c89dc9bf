import { capture } from '../support/capture';
import {
  expect,
  openProject,
  openTab,
  signIn,
  test,
} from '../support/fixtures';

test('the demo account', async ({ page }) => {
  await signIn(page, 'demo@example.com');
  await expect(page.getByText('Tampines resale')).toBeVisible();
  await page.waitForLoadState('networkidle');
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
    await capture(page, `demo-${tab.toLowerCase()}`);
  }
});
