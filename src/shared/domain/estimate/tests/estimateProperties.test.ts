import fc from 'fast-check';

import { buildProject, catalogue } from '../../../../../test/factories';
import type { EstimateLine, Project } from '../../../api/records';
import { sumCents } from '../../money/cents';
import { calculateEstimate } from '../calculateEstimate';
import { TIERS } from '../tiers';

const OPTIONS = { seed: 2027, numRuns: 100 };

const anyProject = fc
  .record({
    propertyTypeId: fc.constantFrom(
      ...catalogue.propertyTypes.map(({ id }) => id),
    ),
    ageYears: fc.integer({ min: 0, max: 99 }),
    floorAreaSqm: fc
      .integer({ min: 1000, max: 100_000 })
      .map(area => area / 100),
    tier: fc.constantFrom(...TIERS),
    categoryIds: fc
      .subarray(
        catalogue.workCategories.filter(
          ({ id, isExpenseOnly }) => !isExpenseOnly && id !== 'painting',
        ),
      )
      .map(categories => ['painting', ...categories.map(({ id }) => id)]),
  })
  .map(buildProject);

function estimateProject(project: Project, lines: EstimateLine[] = []) {
  return calculateEstimate({ project, lines, catalogue });
}

describe('for any project in the catalogue', () => {
  it('the lines and the subtotals each add up to the total', () => {
    fc.assert(
      fc.property(anyProject, project => {
        const { lines, categories, totalCents } = estimateProject(project);

        expect(sumCents(lines.map(line => line.amountCents))).toBe(totalCents);
        expect(
          sumCents(categories.map(category => category.subtotalCents)),
        ).toBe(totalCents);
      }),
      OPTIONS,
    );
  });

  it('every amount is whole dollars', () => {
    fc.assert(
      fc.property(anyProject, project => {
        expect(
          estimateProject(project).lines.filter(
            line => line.amountCents % 100 !== 0,
          ),
        ).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('the total rises with the tier', () => {
    fc.assert(
      fc.property(anyProject, project => {
        const { budget, standard, premium } =
          estimateProject(project).tierTotalCents;

        expect(budget).toBeLessThan(standard);
        expect(standard).toBeLessThan(premium);
      }),
      OPTIONS,
    );
  });

  it('each amount at age 25 is 1.10 times that at age 5, within rounding', () => {
    fc.assert(
      fc.property(anyProject, project => {
        const newLines = estimateProject({ ...project, ageYears: 5 }).lines;
        const oldLines = estimateProject({ ...project, ageYears: 25 }).lines;

        oldLines.forEach((line, index) => {
          expect(
            Math.abs(line.amountCents - newLines[index]!.amountCents * 1.1),
          ).toBeLessThan(106);
        });
      }),
      OPTIONS,
    );
  });

  it('saving the lines, in any order, changes no figure', () => {
    fc.assert(
      fc.property(anyProject, project => {
        const unsaved = estimateProject(project);

        const saved = estimateProject(
          project,
          [...unsaved.unsavedLines].reverse(),
        );

        expect(saved).toEqual({ ...unsaved, unsavedLines: [] });
      }),
      OPTIONS,
    );
  });
});
