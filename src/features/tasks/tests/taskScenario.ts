import { screen, waitFor } from '@testing-library/react-native';

import { buildHandover } from '../../../../test/buildTaskNetwork';
import { buildProject, buildTask } from '../../../../test/factories';
import { pressButton, renderProject } from '../../../../test/renderApp';
import type { Project, Task } from '../../../shared/api/records';

export const HACKING = buildTask({ name: 'Hacking', durationDays: 3 });
export const TILING = buildTask({
  name: 'Tiling',
  durationDays: 4,
  predecessorIds: [HACKING.id],
});
export const PAINTING = buildTask({
  name: 'Painting',
  durationDays: 2,
  predecessorIds: [TILING.id],
});
export const HANDOVER = buildHandover();

/** Hacking 1–3 March, Tiling 4–8 March, Painting 9–10 March, Handover 11 March. */
export const CHAIN = [HACKING, TILING, PAINTING, HANDOVER];

export async function renderTasks(
  tasks = CHAIN,
  project: Partial<Project> = {},
) {
  const app = await renderProject('Tasks', {
    records: { project: [buildProject(project)], task: tasks },
  });
  return {
    ...app,
    /** Waits until the server holds a task with `fields`. */
    expectSyncedTask: (fields: Partial<Task>) =>
      waitFor(() =>
        expect(app.api.listRecords(app.userId, 'task')).toContainEqual(
          expect.objectContaining(fields),
        ),
      ),
  };
}

export function openTask(name: string): Promise<void> {
  return pressButton(new RegExp(`^${name}, `));
}

export function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}
