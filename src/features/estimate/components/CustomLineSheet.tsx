import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { CustomLineFields } from './CustomLineFields';
import { LinePreview } from './LinePreview';
import type { EstimateLine } from '../../../shared/api/records';
import { getCategoryName } from '../../../shared/domain/estimate/catalogueLookup';
import { priceLine } from '../../../shared/domain/estimate/priceLine';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { Button } from '../../../shared/ui/Button';
import { FormSheet } from '../../../shared/ui/form/FormSheet';
import { showNotice } from '../../../shared/ui/notices';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import {
  createCustomLineSchema,
  toPriceValues,
  type CustomLine,
} from '../domain/lineSchemas';

interface CustomLineSheetProps {
  /** A saved custom line, or a blank one from `createCustomLine`. */
  record: EstimateLine;
  isNew: boolean;
  onClosed: () => void;
}

export function CustomLineSheet({
  record,
  isNew,
  onClosed,
}: CustomLineSheetProps): ReactElement {
  const { id, projectId, item, categoryId, unit, order } = record;
  const project = useProject(projectId);
  const catalogue = useCatalogue();
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const categoryOptions = useEstimate(projectId).categories.map(category => ({
    value: category.categoryId,
    label: getCategoryName(catalogue, category.categoryId),
  }));
  const priceDraft = (fields: Partial<EstimateLine>) =>
    priceLine({ ...record, ...fields }, project);
  const schema = createCustomLineSchema(priceDraft);

  async function saveLine(fields: CustomLine, changes: Partial<CustomLine>) {
    if (isNew) {
      await writer.write(projectId, [
        {
          action: 'create',
          entity: 'estimateLine',
          id,
          fields: { ...fields, order },
        },
      ]);
      showNotice(`Added to ${getCategoryName(catalogue, fields.categoryId)}`);
    } else {
      await writer.update('estimateLine', projectId, id, changes);
    }
  }

  async function deleteLine(close: () => void) {
    const isConfirmed = await confirm({
      title: 'Delete this item?',
      message: `“${item}” will be removed from your estimate.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      close();
      await writer.delete('estimateLine', projectId, id);
    }
  }

  return (
    <FormSheet
      title={isNew ? 'Add your own item' : 'Edit your item'}
      schema={schema}
      defaultValues={{ item, categoryId, unit, ...toPriceValues(record) }}
      onSave={saveLine}
      onClosed={onClosed}
    >
      {(form, close) => (
        <>
          <CustomLineFields
            control={form.control}
            categoryOptions={categoryOptions}
          />
          <LinePreview
            control={form.control}
            schema={schema}
            priceDraft={priceDraft}
          />
          {isNew ? null : (
            <Button
              label="Delete item"
              icon={Trash2}
              variant="destructivePlain"
              size="small"
              onPress={() => runWrite(() => deleteLine(close))}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
