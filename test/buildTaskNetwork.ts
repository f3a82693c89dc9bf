import fc from 'fast-check';

import { buildTask, PROJECT_ID } from './factories';
import type { Task } from '../src/shared/api/records';

interface NetworkOptions {
  /** Including Handover. */
  taskCount: number;
  projectId?: string;
  minDurationDays?: number;
  maxDurationDays?: number;
  /** Each task follows up to two of this many tasks before it. */
  linkDistance?: number;
  seed?: number;
}

/** An acyclic network whose durations and links depend on `seed` alone. */
export function buildTaskNetwork({
  taskCount,
  projectId = PROJECT_ID,
  minDurationDays = 1,
  maxDurationDays = 10,
  linkDistance = 6,
  seed = 1,
}: NetworkOptions): Task[] {
  const samples = fc.sample(
    fc.record({
      durationDays: fc.integer({ min: minDurationDays, max: maxDurationDays }),
      distances: fc.uniqueArray(fc.integer({ min: 1, max: linkDistance }), {
        minLength: 1,
        maxLength: Math.min(linkDistance, 2),
      }),
    }),
    { seed, numRuns: taskCount - 1, unbiased: true },
  );
  const tasks: Task[] = [];
  samples.forEach(({ durationDays, distances }, index) => {
    tasks.push(
      buildTask({
        projectId,
        name: `Task ${index + 1}`,
        order: index,
        durationDays,
        predecessorIds: distances.flatMap(
          distance => tasks[index - distance]?.id ?? [],
        ),
      }),
    );
  });
  return [...tasks, buildHandover({ projectId, order: taskCount })];
}

export function buildHandover(overrides: Partial<Task> = {}): Task {
  return buildTask({
    name: 'Handover',
    durationDays: 1,
    isHandover: true,
    isMilestone: true,
    ...overrides,
  });
}
