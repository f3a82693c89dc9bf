import type { Page } from '@playwright/test';

import { calculateEstimate } from '../src/shared/domain/estimate/calculateEstimate';
import { formatMoney } from '../src/shared/domain/money/formatMoney';
import { buildExpense, catalogue } from '../test/factories';
import { sendQuestion } from './support/assistant';
import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
  test,
} from './support/fixtures';

const QUESTION = 'Is GST included?';
const SOURCE = 'Read the guide: GST on renovation';

let records: ReturnType<typeof buildUniqueProject>;

async function openAsk(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await openProject(page, records.project[0].name, 'Ask');
}

test.beforeEach(async ({ page, account }) => {
  records = buildUniqueProject();
  const projectId = records.project[0].id;
  await account.saveRecords({
    ...records,
    expense: [
      buildExpense({ projectId, amount: 1_500.5, paid: true }),
      buildExpense({ projectId, amount: 200, paid: true, isRefund: true }),
      buildExpense({ projectId, amount: 400, paid: false }),
    ],
  });
  await openAsk(page, account.email);
});

test("a reply has the same figures as the app's own totals", async ({
  page,
}) => {
  const { totalCents } = calculateEstimate({
    project: records.project[0],
    lines: records.estimateLine,
    catalogue,
  });

  await sendQuestion(page, QUESTION);

  await expect(page.getByText('Committed: $1,700.50')).toBeVisible();
  await expect(page.getByText('Paid: $1,300.50')).toBeVisible();
  const total = formatMoney(totalCents);
  await expect(page.getByText(`Estimate: ${total}`)).toBeVisible();
  await expect(page.getByText(`Forecast: ${total}`)).toBeVisible();
});

test('a question is posted once and counted once', async ({ page }) => {
  const methods: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/chat')) {
      methods.push(request.method());
    }
  });

  await sendQuestion(page, QUESTION);

  await expect(page.getByText('49 questions left today')).toBeVisible();
  expect(methods).toEqual(['POST']);
});

test('the list follows a reply that is longer than the screen', async ({
  page,
}) => {
  await sendQuestion(page, 'What should I check at handover?');

  await expect(page.getByLabel('Report this reply')).toBeInViewport();
});

test('the conversation reaches a second device', async ({
  page,
  account,
  secondDevice,
}) => {
  await sendQuestion(page, QUESTION);
  await expect(page.getByLabel(SOURCE)).toBeVisible();

  await openAsk(secondDevice, account.email);

  await expect(secondDevice.getByText(QUESTION)).toBeVisible();
  await expect(secondDevice.getByLabel(SOURCE)).toBeVisible();
});

test('a cited article opens offline', async ({ page, context }) => {
  await sendQuestion(page, QUESTION);
  await expect(page.getByLabel(SOURCE)).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, SOURCE);

  await expect(
    page.getByRole('heading', { name: 'GST on renovation' }),
  ).toBeVisible();
});

test('Retry after a lost connection stores the question once', async ({
  page,
  account,
}) => {
  await page.route('**/chat', route => route.abort(), { times: 1 });
  await sendQuestion(page, QUESTION);
  await expect(page.getByText('The assistant is unavailable')).toBeVisible();

  await pressButton(page, 'Retry');

  await expect(page.getByLabel(SOURCE)).toBeVisible();
  const messages = await account.listRecords('chatMessage');
  expect(messages.map(({ role }) => role)).toEqual(['user', 'assistant']);
});
