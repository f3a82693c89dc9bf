export interface AgeBand {
  minAgeYears: number;
  factor: number;
}

/** Ordered from oldest to newest. A newer property has factor 1. */
const AGE_BANDS: readonly AgeBand[] = [
  { minAgeYears: 20, factor: 1.1 },
  { minAgeYears: 10, factor: 1.05 },
];

export function findAgeBand(ageYears: number): AgeBand | undefined {
  return AGE_BANDS.find(band => ageYears >= band.minAgeYears);
}

export function getAgeFactor(ageYears: number): number {
  return findAgeBand(ageYears)?.factor ?? 1;
}
