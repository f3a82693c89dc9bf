import { randomUUID } from 'node:crypto';

import { buildQuote, buildTask, PROJECT_ID } from '../../../../test/factories';
import {
  buildSmallProject,
  smallCatalogue,
} from '../../../../test/smallCatalogue';
import type { Task } from '../../../shared/api/records';
import { getLineId } from '../../../shared/domain/estimate/createLine';
import {
  planPropertyEdit,
  type PropertyEditContext,
} from '../domain/planPropertyEdit';

const RECORDS = buildSmallProject(
  { propertyTypeId: 'hdb_5_room', categoryIds: ['flooring'] },
  { rateOverride: 10 },
);
const FLOORING = {
  ...smallCatalogue.workCategories.find(({ id }) => id === 'flooring')!,
  defaultDurationDays: 5,
};

function buildContext(
  overrides: Partial<PropertyEditContext> = {},
): PropertyEditContext {
  return {
    project: RECORDS.project[0],
    lines: RECORDS.estimateLine,
    tasks: [],
    quotes: [],
    catalogue: { ...smallCatalogue, workCategories: [FLOORING] },
    createId: randomUUID,
    ...overrides,
  };
}

describe('planPropertyEdit', () => {
  it('writes only the changed field when the type stays', () => {
    expect(
      planPropertyEdit(buildContext(), { floorAreaSqm: 80 }).edits,
    ).toEqual([
      {
        action: 'update',
        entity: 'project',
        id: PROJECT_ID,
        fields: { floorAreaSqm: 80 },
      },
    ]);
  });

  it("creates the new type's lines and leaves the old ones", () => {
    expect(
      planPropertyEdit(buildContext(), { propertyTypeId: 'bungalow' }).edits,
    ).toMatchObject([
      { entity: 'project' },
      {
        action: 'create',
        id: getLineId(PROJECT_ID, 'bungalow.item_0'),
        isGenerated: true,
      },
      {
        action: 'create',
        id: getLineId(PROJECT_ID, 'bungalow.item_1'),
        isGenerated: true,
      },
    ]);
  });

  it('restores the overrides when the type is changed back', () => {
    const context = buildContext({
      project: { ...RECORDS.project[0], propertyTypeId: 'bungalow' },
    });

    expect(
      planPropertyEdit(context, { propertyTypeId: 'hdb_5_room' }).estimate
        .totalCents,
    ).toBe(110800);
  });

  it.each<[string, Partial<Task>, number]>([
    ['rescales a generated task', {}, 12],
    ['keeps a duration that the user set', { durationDays: 7 }, 7],
    ['keeps the duration of a started task', { status: 'in_progress' }, 5],
    ["keeps the duration of the user's own task", { order: 100 }, 5],
  ])(
    '%s when the size factor goes from 1 to 2.4',
    (_, overrides, durationDays) => {
      const task = buildTask({
        categoryId: 'flooring',
        order: FLOORING.order,
        durationDays: 5,
        ...overrides,
      });

      const { tasks } = planPropertyEdit(buildContext({ tasks: [task] }), {
        propertyTypeId: 'bungalow',
      });

      expect(tasks).toMatchObject([{ durationDays }]);
    },
  );

  it("extends a partial quote to the new type's matching line", () => {
    const oldLineId = getLineId(PROJECT_ID, 'hdb_5_room.item_0');
    const quote = buildQuote({ coveredLineIds: [oldLineId] });

    const { edits } = planPropertyEdit(buildContext({ quotes: [quote] }), {
      propertyTypeId: 'bungalow',
    });

    expect(edits.at(-1)).toMatchObject({
      id: quote.id,
      fields: {
        coveredLineIds: [oldLineId, getLineId(PROJECT_ID, 'bungalow.item_0')],
      },
    });
  });
});
