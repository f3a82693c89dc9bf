/**
 * The two passes of the critical path method, over working-day indexes. Every
 * array is indexed by `TaskNode.index`, and every finish index is exclusive.
 */
import type { LinkedTask, TaskNode } from './taskGraph';

export interface Activity {
  durationDays: number;
  minStartIndex: number;
}

export interface Network {
  /** In topological order. A predecessor that is absent holds nothing back. */
  nodes: readonly TaskNode<LinkedTask>[];
  activities: readonly Activity[];
  /** Working days between the end of all other work and Handover. */
  handoverLagDays: number;
}

export interface CriticalPath {
  earlyFinishes: number[];
  lateFinishes: number[];
  /** Working days from the start to the end of the last task but Handover. */
  workDayCount: number;
  /** Working days from the start to the end of the schedule. */
  totalDayCount: number;
}

function runForwardPass({
  nodes,
  activities,
  handoverLagDays,
}: Network): Omit<CriticalPath, 'lateFinishes'> {
  const earlyFinishes = new Array<number>(activities.length).fill(0);

  function scheduleTask(node: TaskNode<LinkedTask>, minStart: number): number {
    const { durationDays, minStartIndex } = activities[node.index]!;
    let start = Math.max(minStart, minStartIndex);
    for (const predecessor of node.predecessors) {
      start = Math.max(start, earlyFinishes[predecessor.index]!);
    }
    earlyFinishes[node.index] = start + durationDays;
    return start + durationDays;
  }

  const workDayCount = nodes
    .filter(node => !node.task.isHandover)
    .reduce((end, node) => Math.max(end, scheduleTask(node, 0)), 0);
  const handoverStart = workDayCount + handoverLagDays;
  const totalDayCount = nodes
    .filter(node => node.task.isHandover)
    .reduce(
      (end, node) => Math.max(end, scheduleTask(node, handoverStart)),
      workDayCount,
    );
  return { earlyFinishes, workDayCount, totalDayCount };
}

function runBackwardPass(
  { nodes, activities, handoverLagDays }: Network,
  totalDayCount: number,
): number[] {
  const workDeadline = nodes
    .filter(node => node.task.isHandover)
    .reduce(
      (deadline, { index }) =>
        Math.min(
          deadline,
          totalDayCount - activities[index]!.durationDays - handoverLagDays,
        ),
      totalDayCount,
    );
  const lateFinishes = new Array<number>(activities.length).fill(workDeadline);

  for (const { task, index, predecessors } of [...nodes].reverse()) {
    if (task.isHandover) {
      lateFinishes[index] = totalDayCount;
    }
    const lateStart = lateFinishes[index]! - activities[index]!.durationDays;
    for (const { index: predecessorIndex } of predecessors) {
      if (lateStart < lateFinishes[predecessorIndex]!) {
        lateFinishes[predecessorIndex] = lateStart;
      }
    }
  }
  return lateFinishes;
}

/** Takes time linear in tasks and links. Handover follows every other task without links. */
export function calculateCriticalPath(network: Network): CriticalPath {
  const forward = runForwardPass(network);
  return {
    ...forward,
    lateFinishes: runBackwardPass(network, forward.totalDayCount),
  };
}
