import type { Page } from '@playwright/test';

import {
  buildUniqueProject,
  expect,
  openProject,
  pressButton,
  signIn,
} from './fixtures';
import type { TestAccount } from './TestAccount';
import type { Task } from '../../src/shared/api/records';
import { buildTask } from '../../test/factories';

/** Opens the Tasks tab of a project with two unlinked tasks. */
export async function openUnlinkedTasks(
  page: Page,
  account: TestAccount,
): Promise<[Task, Task]> {
  const { project } = buildUniqueProject();
  const projectId = project[0].id;
  const tasks: [Task, Task] = [
    buildTask({ projectId, name: 'Lay vinyl flooring' }),
    buildTask({ projectId, name: 'Paint the bedrooms' }),
  ];
  await account.saveRecords({ project, task: tasks });
  await signIn(page, account.email);
  await openProject(page, project[0].name, 'Tasks');
  return tasks;
}

/** The app, which must be offline, and another device each add half of a cycle. */
export async function addCycle(
  page: Page,
  account: TestAccount,
  [first, second]: [Task, Task],
): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${first.name}`) })
    .click();
  await pressButton(page, 'Add a task that must finish first');
  await page
    .getByRole('checkbox', { name: new RegExp(`^${second.name}`) })
    .click();
  await pressButton(page, 'Done');
  await pressButton(page, /^Save/);
  await expect(
    page.getByRole('button', { name: 'Offline · 1 change waiting to sync' }),
  ).toBeVisible();
  await account.saveRecords({
    task: [{ ...second, predecessorIds: [first.id] }],
  });
}
