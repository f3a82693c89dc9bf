import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import type { Expense, Quote } from '../../../shared/api/records';
import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { isPayable } from '../../../shared/domain/payments/stages';
import { sumExpenseCents } from '../../../shared/domain/totals/expenseCents';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { ActionMenu } from '../../../shared/ui/ActionMenu';
import { IconButton } from '../../../shared/ui/IconButton';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { planUnpaidStageRemoval } from '../domain/stageEdits';

function describeRemoval(quote: Quote, stages: Expense[]): string {
  const unpaidCents = sumExpenseCents(stages.filter(isPayable));
  return [
    quote.status === 'accepted'
      ? 'Your forecast goes back to the estimate for this work.'
      : 'It leaves the comparison.',
    unpaidCents > 0 &&
      `Its unpaid stages, ${formatMoney(unpaidCents)}, are removed.`,
    stages.some(stage => stage.paid) && 'What you have paid stays in Costs.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function QuoteMenu({
  quote,
  stages,
}: {
  quote: Quote;
  stages: Expense[];
}): ReactElement {
  const { projectId, id } = quote;
  const navigation = useRootNavigation();
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [isOpen, setIsOpen] = useState(false);

  async function removeQuote(verb: string, edit: RecordEdit): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `${verb} this quote?`,
      message: describeRemoval(quote, stages),
      confirmLabel: verb,
      isDestructive: true,
    });
    if (isConfirmed) {
      await writer.write(projectId, [edit, ...planUnpaidStageRemoval(stages)]);
    }
    return isConfirmed;
  }

  const withdrawQuote = () =>
    removeQuote('Withdraw', {
      action: 'update',
      entity: 'quote',
      id,
      fields: { status: 'withdrawn' },
    });
  const restoreQuote = () =>
    writer.update('quote', projectId, id, { status: 'received' });
  async function deleteQuote() {
    if (
      await removeQuote('Delete', { action: 'delete', entity: 'quote', id })
    ) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Quote actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        title="Quote"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Edit quote',
            icon: Pencil,
            onPress: () =>
              navigation.navigate('QuoteForm', { projectId, quoteId: id }),
          },
          quote.status === 'withdrawn'
            ? {
                label: 'Consider again',
                icon: RotateCcw,
                onPress: () => runWrite(restoreQuote),
              }
            : {
                label: 'Withdraw quote',
                icon: Undo2,
                onPress: () => runWrite(withdrawQuote),
              },
          {
            label: 'Delete quote',
            icon: Trash2,
            isDestructive: true,
            onPress: () => runWrite(deleteQuote),
          },
        ]}
      />
    </>
  );
}
