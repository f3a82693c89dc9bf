import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { VendorInputs } from './VendorInputs';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { Button } from '../../../shared/ui/Button';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { FormSheet } from '../../../shared/ui/form/FormSheet';
import {
  useField,
  type BoundFieldProps,
} from '../../../shared/ui/form/useField';
import { Select } from '../../../shared/ui/Select';
import { getVendorFormValues, VENDOR_SCHEMA } from '../domain/vendorForm';
import { NO_VENDOR_NAME, sortVendors } from '../domain/vendors';

interface VendorFieldProps<
  Values extends FieldValues,
  Output,
> extends BoundFieldProps<Values, Output> {
  projectId: string;
  label?: string;
}

/** Chooses a vendor, or creates one without leaving the form. The field holds its id, or `''` for none. */
export function VendorField<Values extends FieldValues, Output>({
  projectId,
  label = 'Vendor',
  control,
  name,
}: VendorFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange } = useField<string, Values, Output>({
    control,
    name,
  });
  const writer = useRecordWriter();
  const vendors = useRecords('vendor', projectId);
  const [isCreating, setIsCreating] = useState(false);
  const options = useMemo(
    () => [
      { value: '', label: NO_VENDOR_NAME },
      ...sortVendors(vendors).map(vendor => ({
        value: vendor.id,
        label: vendor.name,
      })),
    ],
    [vendors],
  );

  return (
    <FieldFrame label={label}>
      <View className="flex-row items-start gap-2">
        <Select
          label={label}
          isLabelHidden
          className="flex-1"
          options={options}
          value={value}
          error={error}
          onChange={onChange}
        />
        <Button
          label="New"
          accessibilityLabel="New vendor"
          icon={Plus}
          variant="tonal"
          size="small"
          className="h-[50px]"
          onPress={() => setIsCreating(true)}
        />
        {isCreating ? (
          <FormSheet
            title="New vendor"
            saveLabel="Add vendor"
            schema={VENDOR_SCHEMA}
            defaultValues={getVendorFormValues()}
            onSave={async vendor =>
              onChange(await writer.create('vendor', projectId, vendor))
            }
            onClosed={() => setIsCreating(false)}
          >
            {form => <VendorInputs control={form.control} isNew />}
          </FormSheet>
        ) : null}
      </View>
    </FieldFrame>
  );
}
