import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { TextField } from '../../../shared/ui/form/TextField';
import type { VendorFormValues } from '../domain/vendorForm';

interface VendorInputsProps {
  control: Control<VendorFormValues, unknown, VendorFormValues>;
  isNew: boolean;
}

export function VendorInputs({
  control,
  isNew,
}: VendorInputsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Company or person"
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <TextField
        control={control}
        name="trade"
        label="Trade"
        placeholder="Electrician, tiler, shop"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        keyboardType="phone-pad"
      />
    </>
  );
}
