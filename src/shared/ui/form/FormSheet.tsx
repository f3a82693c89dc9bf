import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SaveButton } from './SaveButton';
import { DISCARD_CONFIRMATION } from './useDiscardGuard';
import {
  useSaveForm,
  type SaveForm,
  type SaveFormOptions,
} from './useSaveForm';
import { Sheet } from '../Sheet';
import { useConfirm } from '../useConfirm';

interface FormSheetProps<
  Values extends FieldValues,
  Output extends FieldValues,
> extends Omit<SaveFormOptions<Values, Output>, 'onSaved'> {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** Called once the sheet has gone, after a save or a dismissal. Unmount it then. */
  onClosed: () => void;
  /** `close` dismisses the sheet without the discard question. */
  children: (form: SaveForm<Values, Output>, close: () => void) => ReactNode;
}

/** A form in a bottom sheet, which opens when mounted. It asks before discarding edits. */
export function FormSheet<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  title,
  subtitle,
  saveLabel,
  onClosed,
  children,
  ...options
}: FormSheetProps<Values, Output>): ReactElement {
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(true);
  const close = () => setIsOpen(false);
  const form = useSaveForm({ ...options, onSaved: close });

  async function requestClose() {
    if (!form.isDirty || (await confirm(DISCARD_CONFIRMATION))) {
      close();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={subtitle}
      onClose={() => void requestClose()}
      onClosed={onClosed}
      footer={<SaveButton form={form} label={saveLabel} />}
    >
      {children(form, close)}
    </Sheet>
  );
}
