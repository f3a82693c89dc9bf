import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { Vendor } from '../../../shared/api/records';
import { useRecordEditor } from '../../../shared/hooks/useRecordEditor';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import { IconButton } from '../../../shared/ui/IconButton';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { VendorInputs } from '../components/VendorInputs';
import { getVendorFormValues, VENDOR_SCHEMA } from '../domain/vendorForm';
import { NO_VENDOR_NAME } from '../domain/vendors';

export function VendorFormScreen({
  route,
}: RootScreenProps<'VendorForm'>): ReactElement {
  const { projectId, vendorId } = route.params;
  const navigation = useRootNavigation();
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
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

  async function deleteVendor({ id, name }: Vendor) {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `Its expenses, quotes and defects are kept, under "${NO_VENDOR_NAME}".`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writer.delete('vendor', projectId, id);
      const isOverVendorScreen =
        navigation.getState().routes.at(-2)?.name === 'VendorExpenses';
      form.leave(() => navigation.pop(isOverVendorScreen ? 2 : 1));
    }
  }

  return (
    <Screen
      title={vendor ? 'Edit vendor' : 'New vendor'}
      actions={
        vendor ? (
          <IconButton
            icon={Trash2}
            label="Delete vendor"
            onPress={() => runWrite(() => deleteVendor(vendor))}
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
