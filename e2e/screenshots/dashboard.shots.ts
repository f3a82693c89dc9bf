import { buildExpense } from '../../test/factories';
import { capture } from '../support/capture';
import {
  buildUniqueProject,
  expect,
  getRelativeDate,
  openProject,
  openTab,
  signIn,
  test,
} from '../support/fixtures';

test('a new project', async ({ page, account }) => {
  await account.saveRecords(buildUniqueProject());
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat');
  await capture(page, 'dashboard-new');
  await page
    .getByText('Latest photos')
    .evaluate(element => element.scrollIntoView());
  await capture(page, 'dashboard-new-end');
});

test('a completed project', async ({ page, account }) => {
  const plan = buildUniqueProject({
    startDate: getRelativeDate(-40),
    budgetSgd: 9000,
  });
  const projectId = plan.project[0].id;
  await account.saveRecords({
    ...plan,
    task: plan.task.map(task => ({
      ...task,
      status: 'done' as const,
      percentDone: 100,
    })),
    expense: [
      buildExpense({
        projectId,
        amount: 5850,
        paid: true,
        date: getRelativeDate(-35),
      }),
      buildExpense({
        projectId,
        amount: 2400,
        paid: true,
        categoryId: 'painting',
        date: getRelativeDate(-25),
      }),
    ],
  });
  await signIn(page, account.email);
  await openProject(page, 'Tampines flat');
  await capture(page, 'dashboard-completed');
  await openTab(page, 'Tasks');
  await capture(page, 'tasks-completed');
});

test('a late project with a long name and the largest amounts', async ({
  page,
  account,
}) => {
  const name =
    'Bukit Timah bungalow for Mum, Dad and the children 武吉知马别墅';
  const plan = buildUniqueProject({
    name,
    startDate: getRelativeDate(-9),
    budgetSgd: 9_000_000,
  });
  const expense = buildExpense({
    projectId: plan.project[0].id,
    amount: 10_000_000,
    date: getRelativeDate(-1),
  });
  await account.saveRecords({ ...plan, expense: [expense] });
  await signIn(page, account.email);
  await openProject(page, name);
  await expect(page.getByText(/^Running \d+ days late/).last()).toBeVisible();
  await capture(page, 'dashboard-late');
});
