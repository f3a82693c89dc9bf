import {
  buildSmallProject,
  smallCatalogue,
} from '../../../../test/smallCatalogue';
import { calculateEstimate } from '../../../shared/domain/estimate/calculateEstimate';
import { sortByBenchmarkCost } from '../domain/sortByBenchmarkCost';

function listSortedIds(
  records: ReturnType<typeof buildSmallProject>,
): string[] {
  const [project] = records.project;
  const { categories } = calculateEstimate({
    project,
    lines: records.estimateLine,
    catalogue: smallCatalogue,
  });
  return sortByBenchmarkCost(categories, project.floorAreaSqm).map(
    category => category.categoryId,
  );
}

describe('sortByBenchmarkCost', () => {
  it('puts the costliest category first', () => {
    const records = buildSmallProject({
      categoryIds: ['hacking', 'flooring', 'doors', 'painting'],
    });

    expect(listSortedIds(records)).toEqual([
      'flooring',
      'painting',
      'doors',
      'hacking',
    ]);
  });

  it('keeps the position of a category whose largest line is left out', () => {
    const records = buildSmallProject({}, { isExcluded: true });

    expect(listSortedIds(records)).toEqual(['flooring', 'painting']);
  });
});
