import { getPresetCategoryIds } from '../../test/buildPlannedProject';
import { sendQuestion } from '../support/assistant';
import { captureWhenShown } from '../support/captureWhenShown';
import {
  buildUniqueProject,
  openProject,
  pressButton,
  signIn,
  test,
} from '../support/fixtures';

test.beforeEach(async ({ page, account }) => {
  await account.saveRecords(
    buildUniqueProject({
      name: 'Tampines resale',
      budgetSgd: 80_000,
      categoryIds: getPresetCategoryIds('resale_full'),
    }),
  );
  await signIn(page, account.email);
});

test('Ask', async ({ page, context }) => {
  await openProject(page, 'Tampines resale', 'Ask');
  await captureWhenShown(page, '50 questions left', 'ask-empty');

  await sendQuestion(page, 'Is GST included in my quote?');
  await captureWhenShown(page, '49 questions left', 'ask-reply');

  await pressButton(page, 'Report this reply');
  await captureWhenShown(page, 'Report this reply?', 'ask-report');
  await pressButton(page, 'Send report');

  await page.route('**/chat', () => {}, { times: 1 });
  await sendQuestion(page, 'My contractor wants the next payment. Do I pay?');
  await captureWhenShown(page, 'Reading your project', 'ask-waiting');

  await pressButton(page, 'Stop');
  await captureWhenShown(page, 'has no reply', 'ask-stopped');

  await page.route('**/chat', route => route.abort(), { times: 1 });
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'assistant is unavailable', 'ask-unavailable');

  await page.route('**/chat', route =>
    route.fulfill({
      status: 429,
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'Daily limit reached', 'ask-limit');

  await context.setOffline(true);
  await captureWhenShown(page, 'Connect to ask', 'ask-offline');
});

test('Guide', async ({ page }) => {
  await page.route('**/assistant/guide', route => route.abort());
  await openProject(page, 'Tampines resale', 'Ask');
  await pressButton(page, 'Renovation guide');
  await captureWhenShown(page, "Can't load the guide", 'guide-error');

  await page.unroute('**/assistant/guide');
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'Rules and permits', 'guide');

  await page.getByRole('radio', { name: 'Work and materials' }).click();
  await captureWhenShown(page, 'Work and materials', 'guide-topic');

  await page.getByLabel('Search the guide').fill('swimming');
  await captureWhenShown(page, 'No matching articles', 'guide-no-match');

  await pressButton(page, 'Show all articles');
  await pressButton(page, 'Deposits and stage payments');
  await captureWhenShown(page, 'One published schedule', 'guide-article');
});
