import type { SaveForm } from '../../../shared/ui/form/useSaveForm';
import type { Property, PropertyValues } from '../domain/propertySchema';

export interface PropertyFormProps {
  form: SaveForm<PropertyValues, Property>;
}
