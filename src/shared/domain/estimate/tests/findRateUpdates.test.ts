import { buildEstimateLine, buildProject } from '../../../../../test/factories';
import type { Benchmark } from '../../../api/catalogue';
import type { EstimateLine } from '../../../api/records';
import { applyRateUpdates, findRateUpdates } from '../findRateUpdates';
import { buildBenchmark, buildSavedLine } from './fixtures';

const PROJECT = buildProject();
const VINYL = buildBenchmark();
const REPRICED_VINYL = buildBenchmark({ rateStandard: 60 });
const SKIRTING = buildBenchmark({ id: 'skirting', item: 'Skirting' });

function updateLines(
  lines: EstimateLine[],
  benchmarks: Benchmark[],
): EstimateLine[] {
  return applyRateUpdates(lines, findRateUpdates(PROJECT, lines, benchmarks)!);
}

describe('findRateUpdates', () => {
  it.each<[string, EstimateLine[], Benchmark[]]>([
    ['the saved lines are current', [buildSavedLine(VINYL)], [VINYL]],
    ['no line is saved', [], [VINYL]],
    [
      'only the order changed',
      [buildSavedLine(VINYL)],
      [{ ...VINYL, order: 9 }],
    ],
    ['the only line is custom', [buildEstimateLine()], []],
    [
      'the outdated line is hidden',
      [buildSavedLine(VINYL, { categoryId: 'doors' })],
      [{ ...REPRICED_VINYL, categoryId: 'doors' }],
    ],
    [
      'the user priced a withdrawn benchmark',
      [buildSavedLine(VINYL, { rateOverride: 55 })],
      [],
    ],
  ])('returns null when %s', (_, lines, benchmarks) => {
    expect(findRateUpdates(PROJECT, lines, benchmarks)).toBeNull();
  });

  it('copies a changed rate and keeps the overrides', () => {
    const overrides = { quantityOverride: 12, isExcluded: true };

    expect(
      updateLines([buildSavedLine(VINYL, overrides)], [REPRICED_VINYL]),
    ).toEqual([buildSavedLine(REPRICED_VINYL, overrides)]);
  });

  it('creates a line for a benchmark added to a saved category', () => {
    expect(
      findRateUpdates(PROJECT, [buildSavedLine(VINYL)], [VINYL, SKIRTING]),
    ).toEqual({
      created: [buildSavedLine(SKIRTING)],
      updated: [],
    });
  });

  it('excludes the line of a withdrawn benchmark', () => {
    expect(updateLines([buildSavedLine(VINYL)], [])).toEqual([
      buildSavedLine(VINYL, { isExcluded: true }),
    ]);
  });

  it('finds nothing once its updates are applied', () => {
    const benchmarks = [REPRICED_VINYL, SKIRTING];
    const withdrawnLine = buildSavedLine(buildBenchmark({ id: 'screed' }));

    const lines = updateLines(
      [buildSavedLine(VINYL), withdrawnLine],
      benchmarks,
    );

    expect(findRateUpdates(PROJECT, lines, benchmarks)).toBeNull();
  });
});
