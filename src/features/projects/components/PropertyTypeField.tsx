import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { PropertyFormProps } from './propertyForm';
import { GROUP_ICONS, GROUP_OPTIONS } from './propertyGroups';
import type { PropertyGroup } from '../../../shared/api/catalogue';
import { findPropertyType } from '../../../shared/domain/estimate/catalogueLookup';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { Select } from '../../../shared/ui/Select';

/** A group control that narrows the picker of property types. */
export function PropertyTypeField({ form }: PropertyFormProps): ReactElement {
  const catalogue = useCatalogue();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'propertyTypeId',
  });
  const [group, setGroup] = useState(
    findPropertyType(catalogue, field.value)?.group ?? 'hdb',
  );
  const listTypes = (typeGroup: PropertyGroup) =>
    catalogue.propertyTypes.filter(type => type.group === typeGroup);

  function changeGroup(nextGroup: PropertyGroup) {
    if (nextGroup === group) {
      return;
    }
    const [firstType, ...otherTypes] = listTypes(nextGroup);
    setGroup(nextGroup);
    field.onChange(firstType && otherTypes.length === 0 ? firstType.id : '');
  }

  return (
    <FieldFrame label="Property type">
      <SegmentedControl
        label="Kind of home"
        options={GROUP_OPTIONS}
        value={group}
        onChange={changeGroup}
      />
      <Select
        label="Property type"
        isLabelHidden
        placeholder="Choose a type"
        icon={GROUP_ICONS[group]}
        options={listTypes(group).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
