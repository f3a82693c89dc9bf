import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { useConfirm, type ConfirmOptions } from './useConfirm';
import { useWriteAction } from './useWriteAction';

export type DeleteConfirmation = Partial<ConfirmOptions> & { title: string };

interface DeleteButtonProps {
  /** Read by screen readers. */
  label: string;
  /** Called on each press. */
  getConfirmation: () => DeleteConfirmation;
  onDelete: () => Promise<unknown>;
  onDeleted: () => void;
}

/** The header action of a record's form. It asks first, ignores a double tap and shows a failure. */
export function DeleteButton({
  label,
  getConfirmation,
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const confirm = useConfirm();
  const runWrite = useWriteAction();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      confirmLabel: 'Delete',
      isDestructive: true,
      ...getConfirmation(),
    });
    if (isConfirmed) {
      await onDelete();
      onDeleted();
    }
  }

  return (
    <IconButton
      icon={Trash2}
      label={label}
      onPress={() => runWrite(confirmAndDelete)}
    />
  );
}
