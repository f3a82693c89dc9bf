import fc from 'fast-check';

import type { WorkCategory } from '../../../api/catalogue';
import type { Task } from '../../../api/records';
import {
  generateTasks,
  planScopeChange,
  type ScopeChangeInput,
  type ScopeChanges,
  type TaskGenerationInput,
} from '../generateTasks';
import { applyTaskChanges } from '../taskChanges';
import { buildTask } from './scheduleFixtures';

const PREDECESSORS: Record<string, string[]> = {
  hacking: [],
  plumbing: ['hacking'],
  electrical: ['hacking'],
  masonry: ['hacking', 'plumbing', 'electrical'],
  windows: ['hacking'],
  painting: ['masonry', 'windows'],
  cleaning: ['painting', 'electrical'],
};

const CATEGORIES = Object.entries(PREDECESSORS).map(
  ([id, predecessorCategoryIds], order): WorkCategory => ({
    id,
    name: id,
    description: '',
    order,
    defaultDurationDays: 25,
    predecessorCategoryIds,
    milestoneName: id === 'masonry' ? 'Wet works done' : null,
    isExpenseOnly: false,
  }),
);

let idCount = 0;

function buildInput(
  categoryIds: string[],
  sizeFactor = 1,
): TaskGenerationInput {
  return {
    projectId: 'project',
    categoryIds,
    workCategories: CATEGORIES,
    sizeFactor,
    createId: () => `id-${idCount++}`,
  };
}

function changeScope(
  tasks: Task[],
  categoryIds: string[],
  options: Partial<ScopeChangeInput> = {},
): ScopeChanges {
  return planScopeChange({
    ...buildInput(categoryIds),
    tasks,
    previousCategoryIds: tasks.flatMap(task => task.categoryId ?? []),
    ...options,
  });
}

/** Returns the sorted names of each task's predecessors, by task name. */
function describeLinks(tasks: Task[]): Record<string, string[]> {
  const nameById = new Map(tasks.map(task => [task.id, task.name]));
  return Object.fromEntries(
    tasks
      .filter(task => !task.isHandover)
      .map(task => [
        task.name,
        task.predecessorIds.map(id => nameById.get(id) ?? id).sort(),
      ]),
  );
}

describe('generateTasks', () => {
  test('creates one task per category, then Handover', () => {
    expect(generateTasks(buildInput(['painting', 'hacking']))).toMatchObject([
      { categoryId: 'hacking' },
      { categoryId: 'painting' },
      {
        name: 'Handover',
        durationDays: 1,
        isHandover: true,
        isMilestone: true,
      },
    ]);
  });

  test.each([
    [2.2, 55],
    [1.01, 26],
    [6, 120],
  ])('25 days at size factor %d last %i days', (sizeFactor, expected) => {
    const [task] = generateTasks(buildInput(['hacking'], sizeFactor));

    expect(task?.durationDays).toBe(expected);
  });

  test('order passes through categories that are not chosen', () => {
    const tasks = generateTasks(buildInput(['hacking', 'painting']));

    expect(describeLinks(tasks).painting).toEqual(['hacking']);
  });

  test('a link that other links imply is left out', () => {
    const tasks = generateTasks(buildInput(['hacking', 'plumbing', 'masonry']));

    expect(describeLinks(tasks).masonry).toEqual(['plumbing']);
  });

  test('a major category is a named milestone', () => {
    expect(generateTasks(buildInput(['masonry']))[0]).toMatchObject({
      isMilestone: true,
      milestoneName: 'Wet works done',
    });
  });
});

describe('planScopeChange', () => {
  const hacking = buildTask('hacking', 2, { categoryId: 'hacking' });
  const painting = buildTask('painting', 2, {
    categoryId: 'painting',
    predecessorIds: ['hacking'],
  });
  const startedPainting: Task = { ...painting, status: 'in_progress' };

  test('an added category is linked between its neighbours', () => {
    const tasks = [hacking, painting];

    const changes = changeScope(tasks, ['hacking', 'masonry', 'painting']);

    expect(describeLinks(applyTaskChanges(tasks, changes))).toEqual({
      hacking: [],
      masonry: ['hacking'],
      painting: ['masonry'],
    });
  });

  test('adding categories gives the links of a plan generated with them', () => {
    const scopeArbitrary = fc.subarray(Object.keys(PREDECESSORS));
    fc.assert(
      fc.property(scopeArbitrary, scopeArbitrary, (scope, additions) => {
        const tasks = generateTasks(buildInput(scope));
        const nextScope = [...scope, ...additions];

        const changes = changeScope(tasks, nextScope);

        expect(describeLinks(applyTaskChanges(tasks, changes))).toEqual(
          describeLinks(generateTasks(buildInput(nextScope))),
        );
      }),
    );
  });

  test('an added category closes no cycle with links that the user reversed', () => {
    const tasks = [
      { ...hacking, predecessorIds: ['painting'] },
      { ...painting, predecessorIds: [] },
    ];

    const changes = changeScope(tasks, ['hacking', 'masonry', 'painting']);

    expect(changes.relinked).toEqual([]);
  });

  test('a task that has started gains no predecessor', () => {
    const changes = changeScope(
      [hacking, startedPainting],
      ['hacking', 'masonry', 'painting'],
    );

    expect(changes.relinked).toEqual([]);
  });

  test("a removed category's task is deleted when it has not started", () => {
    expect(changeScope([hacking, painting], ['hacking']).deletedIds).toEqual([
      'painting',
    ]);
  });

  test("a removed category's started task is kept and reported", () => {
    expect(changeScope([hacking, startedPainting], ['hacking'])).toMatchObject({
      deletedIds: [],
      startedTasks: [{ id: 'painting' }],
    });
  });

  test('a started task is deleted when the user agrees', () => {
    const changes = changeScope([hacking, startedPainting], ['hacking'], {
      shouldDeleteStartedTasks: true,
    });

    expect(changes.deletedIds).toEqual(['painting']);
  });

  test("the user's own task in a removed category is kept", () => {
    const ownTask = buildTask('own', 1, { categoryId: 'painting', order: 30 });

    const changes = changeScope([hacking, painting, ownTask], ['hacking'], {
      previousCategoryIds: ['hacking', 'painting'],
    });

    expect(changes.deletedIds).toEqual(['painting']);
  });

  test('a category whose task was kept gets no second task when it returns', () => {
    const changes = changeScope([startedPainting], ['painting'], {
      previousCategoryIds: [],
    });

    expect(changes.created).toEqual([]);
  });
});
