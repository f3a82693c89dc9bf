import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildExpense } from '../test/factories';
import {
  buildUniqueProject,
  expect,
  getRelativeDate,
  openProject,
  pressButton,
  signIn,
  test,
} from './support/fixtures';

async function shareDocument(page: Page, title: RegExp) {
  await pressButton(page, 'Share');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, title),
  ]);
  const content = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), content };
}

test('the estimate is shared as a PDF', async ({ page, account }) => {
  await account.saveRecords(buildUniqueProject({ name: 'Tampines flat' }));
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat', 'Estimate');

  const { name, content } = await shareDocument(page, /^Estimate and timeline/);

  expect(name).toBe('Tampines flat - Estimate and timeline.pdf');
  expect(content).toMatch(/^%PDF-/);
});

test('the calendar file has the dates that the device calculated', async ({
  page,
  account,
}) => {
  const plan = buildUniqueProject({ startDate: '2040-03-05' });
  await account.saveRecords(plan);
  await signIn(page, account.email);
  await openProject(page, plan.project[0].name, 'Timeline');

  const { content } = await shareDocument(page, /^Calendar file/);

  expect(content).toContain('DTSTART;VALUE=DATE:20400305');
  expect(content.match(/BEGIN:VEVENT/g)).toHaveLength(plan.task.length);
});

test('the expenses are shared as CSV', async ({ page, account }) => {
  const plan = buildUniqueProject();
  const { id: projectId, name } = plan.project[0];
  const expense = buildExpense({ projectId, amount: 19.9, note: '=1+1' });
  await account.saveRecords({ ...plan, expense: [expense] });
  await signIn(page, account.email);
  await openProject(page, name, 'Costs');

  const { content } = await shareDocument(page, /^Expenses For/);

  expect(content).toContain(",'=1+1,19.90,");
});

test('the CSV dates a stage by the projection of a late task', async ({
  page,
  account,
}) => {
  const plan = buildUniqueProject({ startDate: getRelativeDate(-60) });
  const { id: projectId, name } = plan.project[0];
  const stage = buildExpense({
    projectId,
    taskId: plan.task[0]!.id,
    date: getRelativeDate(-55),
  });
  await account.saveRecords({ ...plan, expense: [stage] });
  await signIn(page, account.email);
  await openProject(page, name, 'Costs');

  const { content } = await shareDocument(page, /^Expenses For/);

  const [dueDate] = /\d{4}-\d\d-\d\d/.exec(content)!;
  expect(Date.parse(dueDate)).toBeGreaterThanOrEqual(
    Date.parse(getRelativeDate(0)),
  );
});
