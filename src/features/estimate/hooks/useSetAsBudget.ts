import {
  MAX_AMOUNT_CENTS,
  toCents,
  toSgd,
} from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { showNotice } from '../../../shared/ui/notices';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';

/** Returns the action that copies the estimate total into the budget. It asks before replacing another figure. */
export function useSetAsBudget(projectId: string): () => void {
  const { budgetSgd } = useProject(projectId);
  const { totalCents } = useEstimate(projectId);
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const runWrite = useWriteAction();

  async function setAsBudget() {
    if (totalCents === 0 || totalCents > MAX_AMOUNT_CENTS) {
      showNotice(
        `A budget must be above $0 and at most ${formatMoney(MAX_AMOUNT_CENTS)}`,
        'error',
      );
      return;
    }
    const budgetCents = budgetSgd === null ? totalCents : toCents(budgetSgd);
    const shouldWrite =
      budgetCents === totalCents ||
      (await confirm({
        title: 'Replace your budget?',
        message: `Your budget changes from ${formatMoney(budgetCents)} to ${formatMoney(totalCents)}.`,
        confirmLabel: 'Replace budget',
      }));
    if (shouldWrite) {
      await writer.update('project', projectId, projectId, {
        budgetSgd: toSgd(totalCents),
      });
      showNotice(`Budget set to ${formatMoney(totalCents)}`);
    }
  }

  return () => runWrite(setAsBudget);
}
