import type { ReactElement } from 'react';

import { useRecordEditor } from '../../../shared/hooks/useRecordEditor';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { DeleteButton } from '../../../shared/ui/DeleteButton';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { VendorInputs } from '../components/VendorInputs';
import { getVendorFormValues, VENDOR_SCHEMA } from '../domain/vendorForm';
import { NO_VENDOR_NAME } from '../domain/vendors';

export function VendorFormScreen({
  route,
}: RootScreenProps<'VendorForm'>): ReactElement {
  const { projectId, vendorId } = route.params;
  const navigation = useRootNavigation();
  const writer = useRecordWriter();
  const { record: vendor, save } = useRecordEditor(
    'vendor',
    projectId,
    vendorId,
  );
  const form = useScreenForm({
    schema: VENDOR_SCHEMA,
    defaultValues: getVendorFormValues(vendor),
    onSave: save,
  });

  function leaveDeletedVendor() {
    const isOverVendorScreen =
      navigation.getState().routes.at(-2)?.name === 'VendorExpenses';
    form.leave(() => navigation.pop(isOverVendorScreen ? 2 : 1));
  }

  return (
    <Screen
      title={vendor ? 'Edit vendor' : 'New vendor'}
      actions={
        vendor ? (
          <DeleteButton
            label="Delete vendor"
            getConfirmation={() => ({
              title: `Delete ${vendor.name}?`,
              message: `Its expenses, quotes and defects are kept, under "${NO_VENDOR_NAME}".`,
            })}
            onDelete={() => writer.delete('vendor', projectId, vendor.id)}
            onDeleted={leaveDeletedVendor}
          />
        ) : null
      }
      footer={<SaveButton form={form} />}
    >
      <ScreenScroll spacing="form">
        <VendorInputs control={form.control} isNew={!vendor} />
      </ScreenScroll>
    </Screen>
  );
}
