import { z } from 'zod';

import type { NoWorkPeriod, Project } from '../../../shared/api/records';
import {
  addCalendarDays,
  getWeek,
} from '../../../shared/domain/calendar/calendarDate';
import {
  MAX_AREA_SQM,
  MIN_AREA_SQM,
  toSquareMetres,
  type AreaUnit,
} from '../../../shared/domain/estimate/floorArea';
import {
  createNameRule,
  createNumberRule,
  DATE_RULE,
} from '../../../shared/ui/form/fieldRules';

const MAX_PROJECT_NAME_LENGTH = 60;
const DEFAULT_LEAD_DAYS = 28;

/** The project fields that step 1 and the settings edit. */
export type Property = Pick<
  Project,
  | 'name'
  | 'propertyTypeId'
  | 'floorAreaSqm'
  | 'ageYears'
  | 'startDate'
  | 'shouldSkipPublicHolidays'
  | 'noWorkPeriods'
>;

export type PropertyValues = Omit<Property, 'floorAreaSqm' | 'ageYears'> & {
  areaUnit: AreaUnit;
  floorArea: string;
  ageYears: string;
};

export const AGE_RULE = createNumberRule({ min: 0, max: 99 });

/** Each rule parses to square metres. */
export const AREA_RULES: Record<AreaUnit, z.ZodType<number, string>> = {
  sqm: createNumberRule({
    min: MIN_AREA_SQM,
    max: MAX_AREA_SQM,
    decimalPlaces: 2,
  }),
  // The whole numbers of square feet that round into the range in square metres.
  sqft: createNumberRule({ min: 108, max: 10_764, decimalPlaces: 2 }).transform(
    area => toSquareMetres(area, 'sqft'),
  ),
};

const COMMON_RULES = z.object({
  name: createNameRule('Give your project a name', MAX_PROJECT_NAME_LENGTH),
  propertyTypeId: z.string().min(1, 'Choose your property type'),
  ageYears: AGE_RULE,
  startDate: DATE_RULE,
  shouldSkipPublicHolidays: z.boolean(),
  noWorkPeriods: z.array(z.custom<NoWorkPeriod>()),
});

export const PROPERTY_SCHEMA: z.ZodType<Property, PropertyValues> = z
  .discriminatedUnion('areaUnit', [
    COMMON_RULES.extend({
      areaUnit: z.literal('sqm'),
      floorArea: AREA_RULES.sqm,
    }),
    COMMON_RULES.extend({
      areaUnit: z.literal('sqft'),
      floorArea: AREA_RULES.sqft,
    }),
  ])
  .transform(({ areaUnit, floorArea, ...fields }) => ({
    ...fields,
    floorAreaSqm: floorArea,
  }));

/** The values of a new project, which starts on the fourth Monday after `today`. */
export function createBlankValues(today: string): PropertyValues {
  return {
    name: '',
    propertyTypeId: '',
    areaUnit: 'sqm',
    floorArea: '',
    ageYears: '',
    startDate: addCalendarDays(getWeek(today).startDate, DEFAULT_LEAD_DAYS),
    shouldSkipPublicHolidays: false,
    noWorkPeriods: [],
  };
}

export function toPropertyValues(project: Project): PropertyValues {
  return {
    name: project.name,
    propertyTypeId: project.propertyTypeId,
    areaUnit: 'sqm',
    floorArea: String(project.floorAreaSqm),
    ageYears: String(project.ageYears),
    startDate: project.startDate,
    shouldSkipPublicHolidays: project.shouldSkipPublicHolidays,
    noWorkPeriods: project.noWorkPeriods,
  };
}
