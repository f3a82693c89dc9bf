import type { ReactElement } from 'react';

import { useRecordEditor } from '../../../shared/hooks/useRecordEditor';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { DeleteButton } from '../../../shared/ui/DeleteButton';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { TextField } from '../../../shared/ui/form/TextField';
import { useScreenForm } from '../../../shared/ui/form/useScreenForm';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { ChangeOrderPreview } from '../components/ChangeOrderPreview';
import { DeltaFields } from '../components/DeltaFields';
import { LinkedExpenseEffect } from '../components/LinkedExpenseEffect';
import {
  CHANGE_ORDER_SCHEMA,
  getChangeOrderFormValues,
  type ChangeOrderFormOutput,
} from '../domain/changeOrderForm';
import { planLinkedExpense } from '../domain/planLinkedExpense';
import { useChangeDecision } from '../hooks/useChangeDecision';

export function ChangeOrderFormScreen({
  route,
}: RootScreenProps<'ChangeOrderForm'>): ReactElement {
  const { projectId, changeOrderId } = route.params;
  const writer = useRecordWriter();
  const { getConfirmation, applyDecision } = useChangeDecision(projectId);
  const { record: order, save } = useRecordEditor(
    'changeOrder',
    projectId,
    changeOrderId,
  );
  const linkedExpense = useRecords('expense', projectId).find(
    expense => expense.changeOrderId === order?.id,
  );

  function saveOrder(
    values: ChangeOrderFormOutput,
    changes: Partial<ChangeOrderFormOutput>,
  ) {
    if (!order || !linkedExpense || changes.costDelta === undefined) {
      return save(values, changes);
    }
    const { edit } = planLinkedExpense(
      linkedExpense,
      order.costDelta,
      changes.costDelta,
    );
    return writer.write(projectId, [
      {
        action: 'update',
        entity: 'changeOrder',
        id: order.id,
        fields: changes,
      },
      ...(edit ? [edit] : []),
    ]);
  }

  const form = useScreenForm({
    schema: CHANGE_ORDER_SCHEMA,
    defaultValues: getChangeOrderFormValues(order),
    onSave: saveOrder,
  });
  const { control } = form;

  return (
    <Screen
      title={order ? 'Edit change order' : 'New change order'}
      actions={
        order ? (
          <DeleteButton
            label="Delete change order"
            getConfirmation={() => getConfirmation(order, 'deleted')}
            onDelete={() => applyDecision(order, 'deleted')}
            onDeleted={form.leave}
          />
        ) : null
      }
      footer={
        <>
          {order && linkedExpense ? (
            <LinkedExpenseEffect
              order={order}
              expense={linkedExpense}
              control={control}
            />
          ) : null}
          <SaveButton form={form} />
        </>
      }
    >
      <ScreenScroll spacing="form">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Extra power points"
          autoFocus={!order}
        />
        <DeltaFields control={control} />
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
