import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChangeOrder } from '../../../shared/api/records';
import { useRecordEditor } from '../../../shared/hooks/useRecordEditor';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { SegmentedField } from '../../../shared/ui/form/SegmentedField';
import { StepperField } from '../../../shared/ui/form/StepperField';
import { TextField } from '../../../shared/ui/form/TextField';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import { IconButton } from '../../../shared/ui/IconButton';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { ChangeOrderPreview } from '../components/ChangeOrderPreview';
import {
  CHANGE_ORDER_SCHEMA,
  getChangeOrderFormValues,
  MAX_DAYS_ADDED,
} from '../domain/changeOrderForm';
import { useChangeDecision } from '../hooks/useChangeDecision';

const DIRECTIONS = [
  { value: 'adds', label: 'Adds' },
  { value: 'saves', label: 'Saves' },
];

export function ChangeOrderFormScreen({
  route,
}: RootScreenProps<'ChangeOrderForm'>): ReactElement {
  const { projectId, changeOrderId } = route.params;
  const decide = useChangeDecision(projectId);
  const runWrite = useWriteAction();
  const { record: order, save } = useRecordEditor(
    'changeOrder',
    projectId,
    changeOrderId,
  );
  const form = useScreenForm({
    schema: CHANGE_ORDER_SCHEMA,
    defaultValues: getChangeOrderFormValues(order),
    onSave: save,
  });
  const { control } = form;

  async function deleteOrder(existingOrder: ChangeOrder) {
    if (await decide(existingOrder, 'deleted')) {
      form.leave();
    }
  }

  return (
    <Screen
      title={order ? 'Edit change order' : 'New change order'}
      actions={
        order ? (
          <IconButton
            icon={Trash2}
            label="Delete change order"
            onPress={() => runWrite(() => deleteOrder(order))}
          />
        ) : null
      }
      footer={<SaveButton form={form} />}
    >
      <ScreenScroll spacing="form">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Extra power points"
          autoFocus={!order}
        />
        <View className="gap-2">
          <SegmentedField
            control={control}
            name="direction"
            label="Cost"
            options={DIRECTIONS}
          />
          <AmountField
            control={control}
            name="cost"
            label="Cost difference"
            isLabelHidden
          />
        </View>
        <StepperField
          control={control}
          name="days"
          label="Days added"
          hint="Working days before handover"
          min={0}
          max={MAX_DAYS_ADDED}
        />
        <TextField
          control={control}
          name="reason"
          label="Reason"
          placeholder="Why it is needed, and who asked"
          multiline
        />
        <ChangeOrderPreview
          projectId={projectId}
          order={order}
          control={control}
        />
      </ScreenScroll>
    </Screen>
  );
}
