import {
  buildPlannedProject,
  getPresetCategoryIds,
} from './buildPlannedProject';
import { catalogue } from './factories';
import { calculateEstimate } from '../src/shared/domain/estimate/calculateEstimate';
import type { Tier } from '../src/shared/domain/estimate/tiers';
import { toSgd } from '../src/shared/domain/money/cents';
import { calculateSchedule } from '../src/shared/domain/schedule/calculateSchedule';

const AGE_YEARS = {
  new_home: 1,
  resale_full: 25,
  kitchen_and_bathrooms: 25,
  cosmetic_refresh: 25,
};
const WORKING_DAYS_PER_WEEK = 6;

type Home = [
  propertyTypeId: string,
  floorAreaSqm: number,
  presetId: keyof typeof AGE_YEARS,
];

function planProject([propertyTypeId, floorAreaSqm, presetId]: Home) {
  const { group } = catalogue.propertyTypes.find(
    ({ id }) => id === propertyTypeId,
  )!;
  return buildPlannedProject({
    propertyTypeId,
    floorAreaSqm,
    ageYears: AGE_YEARS[presetId],
    categoryIds: getPresetCategoryIds(presetId, group),
  });
}

function estimateTotal(home: Home, tier: Tier): number {
  const [project] = planProject(home).project;
  const estimate = calculateEstimate({ project, lines: [], catalogue });
  return toSgd(estimate.tierTotalCents[tier]);
}

function countWeeks(home: Home): number {
  const tasks = planProject(home).task;
  const schedule = calculateSchedule({ startDate: '2027-03-01', tasks });
  return schedule.totalDayCount / WORKING_DAYS_PER_WEEK;
}

// docs/catalogue.md names the source of each range.
it.each<[Home, number, number]>([
  [['hdb_3_room', 68, 'new_home'], 40_800, 52_500],
  [['hdb_3_room', 68, 'resale_full'], 55_000, 68_300],
  [['hdb_4_room', 93, 'new_home'], 50_000, 60_000],
  [['hdb_4_room', 93, 'resale_full'], 70_000, 81_600],
  [['hdb_5_room', 113, 'new_home'], 60_600, 76_500],
  [['hdb_5_room', 113, 'resale_full'], 80_800, 98_900],
  [['condo_3_bedroom', 95, 'new_home'], 44_290, 62_160],
  [['condo_3_bedroom', 95, 'resale_full'], 78_280, 105_000],
])(
  'prices %j at Standard within a tenth of the midpoint of %i to %i',
  (home, low, high) => {
    const midpoint = (low + high) / 2;

    const total = estimateTotal(home, 'standard');

    expect(Math.abs(total / midpoint - 1)).toBeLessThan(0.1);
  },
);

it.each<[Home, number, number]>([
  [['hdb_4_room', 93, 'new_home'], 30_000, 40_000],
  [['hdb_4_room', 93, 'resale_full'], 40_000, 55_000],
])('prices %j at Budget between %i and %i', (home, low, high) => {
  const total = estimateTotal(home, 'budget');

  expect(total).toBeGreaterThan(low);
  expect(total).toBeLessThan(high);
});

it.each<[Home, number, number]>([
  [['hdb_2_room', 45, 'new_home'], 15_400, 31_600],
  [['hdb_executive_apartment', 140, 'new_home'], 83_500, 155_900],
  [['hdb_executive_apartment', 140, 'resale_full'], 83_500, 155_900],
  [['hdb_maisonette', 148, 'new_home'], 83_500, 155_900],
  [['hdb_maisonette', 148, 'resale_full'], 83_500, 155_900],
  [['condo_2_bedroom', 70, 'new_home'], 25_000, 45_000],
  [['terrace', 230, 'new_home'], 80_000, 200_000],
  [['semi_detached', 320, 'resale_full'], 150_000, 350_000],
  [['bungalow', 500, 'new_home'], 200_000, 500_000],
  [['bungalow', 500, 'resale_full'], 200_000, 500_000],
  [['hdb_3_room', 68, 'kitchen_and_bathrooms'], 18_000, 31_000],
  [['hdb_4_room', 93, 'kitchen_and_bathrooms'], 22_000, 38_000],
  [['hdb_5_room', 113, 'kitchen_and_bathrooms'], 28_000, 46_000],
  [['terrace', 230, 'cosmetic_refresh'], 20_000, 60_000],
  [['semi_detached', 320, 'cosmetic_refresh'], 20_000, 60_000],
])('prices %j at Standard between %i and %i', (home, low, high) => {
  const total = estimateTotal(home, 'standard');

  expect(total).toBeGreaterThan(low);
  expect(total).toBeLessThan(high);
});

it('prices 16 ft of wardrobe in a typical 4-room flat at exactly 16 × $300 × 1.10', () => {
  const [project] = planProject(['hdb_4_room', 93, 'resale_full']).project;

  const { lines } = calculateEstimate({ project, lines: [], catalogue });

  expect(
    lines.find(line => line.record.benchmarkId === 'hdb_4_room.wardrobe'),
  ).toMatchObject({ amountCents: 528_000 });
});

it.each<[Home]>([
  [['hdb_4_room', 93, 'new_home']],
  [['hdb_4_room', 93, 'resale_full']],
])('schedules %j at 8 to 12 weeks', home => {
  const weekCount = countWeeks(home);

  expect(weekCount).toBeGreaterThanOrEqual(8);
  expect(weekCount).toBeLessThanOrEqual(12);
});
