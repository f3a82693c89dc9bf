import type { components } from './schema.generated';

export type Catalogue = components['schemas']['Catalogue'];
export type PropertyType = components['schemas']['PropertyType'];
export type PropertyGroup = PropertyType['group'];
export type WorkCategory = components['schemas']['WorkCategory'];
export type Benchmark = components['schemas']['Benchmark'];
export type ScopePreset = components['schemas']['ScopePreset'];
export type PublicHoliday = components['schemas']['PublicHoliday'];
