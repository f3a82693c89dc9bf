import type { Benchmark } from '../../../shared/api/catalogue';
import type { PricedLine } from '../../../shared/domain/estimate/priceLine';

export interface SourceSummary {
  source: string;
  lineCount: number;
  amountCents: number;
}

/** Names where the rate of `line` comes from. A saved line does not copy its benchmark's source. */
function describeSource(
  line: PricedLine,
  benchmarkById: ReadonlyMap<string | null, Benchmark>,
): string {
  if (line.isCustom || line.record.rateOverride !== null) {
    return 'Your own prices';
  }
  return (
    benchmarkById.get(line.record.benchmarkId)?.source ??
    'An earlier edition of our rates'
  );
}

/** Groups the included lines by source, largest amount first. */
export function summariseSources(
  lines: readonly PricedLine[],
  benchmarks: readonly Benchmark[],
): SourceSummary[] {
  const benchmarkById = new Map(
    benchmarks.map(benchmark => [benchmark.id, benchmark]),
  );
  const summaries = new Map<string, SourceSummary>();
  for (const line of lines.filter(({ record }) => !record.isExcluded)) {
    const source = describeSource(line, benchmarkById);
    const summary = summaries.get(source) ?? {
      source,
      lineCount: 0,
      amountCents: 0,
    };
    summary.lineCount += 1;
    summary.amountCents += line.amountCents;
    summaries.set(source, summary);
  }
  return [...summaries.values()].sort((a, b) => b.amountCents - a.amountCents);
}
