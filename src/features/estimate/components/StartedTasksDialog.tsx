import { useState, type ReactElement } from 'react';

import { Dialog } from '../../../shared/ui/Dialog';

export type StartedTasksChoice = 'remove' | 'keep' | 'cancel';

export interface StartedTasksDialogProps {
  taskNames: string[];
  /** Called once the dialog has closed. Dismissing it counts as `cancel`. */
  onClosed: (choice: StartedTasksChoice) => void;
}

export function StartedTasksDialog({
  taskNames,
  onClosed,
}: StartedTasksDialogProps): ReactElement {
  const [choice, setChoice] = useState<StartedTasksChoice | null>(null);
  return (
    <Dialog
      title={`Already started: ${taskNames.join(', ')}`}
      message="This work is leaving your estimate. Remove it from your timeline too, with its progress?"
      isOpen={choice === null}
      onClose={() => setChoice('cancel')}
      onClosed={() => onClosed(choice ?? 'cancel')}
      actions={[
        {
          label: 'Remove from timeline',
          variant: 'destructive',
          onPress: () => setChoice('remove'),
        },
        {
          label: 'Keep on timeline',
          variant: 'secondary',
          onPress: () => setChoice('keep'),
        },
        {
          label: 'Cancel',
          variant: 'plain',
          onPress: () => setChoice('cancel'),
        },
      ]}
    />
  );
}
