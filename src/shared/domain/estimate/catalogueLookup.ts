import { formatArea } from './floorArea';
import type { Catalogue, PropertyType } from '../../api/catalogue';
import type { Project } from '../../api/records';

// The operator can remove a catalogue entry that a saved project still refers to.

export function findPropertyType(
  catalogue: Catalogue,
  propertyTypeId: string,
): PropertyType | undefined {
  return catalogue.propertyTypes.find(({ id }) => id === propertyTypeId);
}

export function getSizeFactor(
  catalogue: Catalogue,
  propertyTypeId: string,
): number {
  return findPropertyType(catalogue, propertyTypeId)?.sizeFactor ?? 1;
}

export function getCategoryName(
  catalogue: Catalogue,
  categoryId: string,
): string {
  return (
    catalogue.workCategories.find(({ id }) => id === categoryId)?.name ??
    'Other work'
  );
}

/** "HDB 4-room · 93 m²". */
export function describeProperty(
  catalogue: Catalogue,
  project: Pick<Project, 'propertyTypeId' | 'floorAreaSqm'>,
): string {
  const typeName =
    findPropertyType(catalogue, project.propertyTypeId)?.name ?? 'Home';
  return `${typeName} · ${formatArea(project.floorAreaSqm)}`;
}
