export interface LinkedTask {
  id: string;
  predecessorIds: readonly string[];
  isHandover?: boolean;
}

export interface TaskLink {
  taskId: string;
  predecessorId: string;
}

export interface TaskNode<T> {
  task: T;
  /** The task's index in the input. */
  index: number;
  predecessors: TaskNode<T>[];
}

export interface TaskGraph<T> {
  /** In topological order: every node follows its predecessors. */
  nodes: TaskNode<T>[];
  /** The links that were left out because each closes a cycle. */
  ignoredLinks: TaskLink[];
}

interface SearchNode<T> extends TaskNode<T> {
  state: 'unvisited' | 'visiting' | 'visited';
  linkIds: readonly string[];
  nextLinkIndex: number;
}

function createNode<T extends LinkedTask>(
  task: T,
  index: number,
): SearchNode<T> {
  return {
    task,
    index,
    predecessors: [],
    state: 'unvisited',
    linkIds: task.predecessorIds,
    nextLinkIndex: 0,
  };
}

/** Depth-first search with an explicit stack, so chain length is unlimited. */
function searchGraph<T extends LinkedTask>(
  nodes: SearchNode<T>[],
): TaskGraph<T> {
  const nodeById = new Map<string, SearchNode<T>>();
  nodes.forEach(node => nodeById.set(node.task.id, node));

  const graph: TaskGraph<T> = { nodes: [], ignoredLinks: [] };
  const stack = [...nodes].reverse();
  while (stack.length > 0) {
    const node = stack[stack.length - 1]!;
    if (node.state === 'visited') {
      stack.pop();
      continue;
    }
    node.state = 'visiting';
    const predecessorId = node.linkIds[node.nextLinkIndex++];
    if (predecessorId === undefined) {
      node.state = 'visited';
      graph.nodes.push(node);
      continue;
    }
    const predecessor = nodeById.get(predecessorId);
    if (!predecessor || predecessor.task.isHandover) {
      continue;
    }
    if (predecessor.state === 'visiting') {
      graph.ignoredLinks.push({ taskId: node.task.id, predecessorId });
      continue;
    }
    node.predecessors.push(predecessor);
    if (predecessor.state === 'unvisited') {
      stack.push(predecessor);
    }
  }
  return graph;
}

export function compareIds(first: LinkedTask, second: LinkedTask): number {
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/**
 * Resolves the links between `tasks`. A link to an unknown task or to Handover
 * counts as none. In a cycle, the ignored link depends on the ids alone, so
 * every device ignores the same one.
 */
export function buildTaskGraph<T extends LinkedTask>(
  tasks: readonly T[],
): TaskGraph<T> {
  const graph = searchGraph(tasks.map(createNode));
  if (graph.ignoredLinks.length === 0) {
    return graph;
  }
  const sortedNodes = tasks
    .map(createNode)
    .map(node => ({ ...node, linkIds: [...node.linkIds].sort() }))
    .sort((first, second) => compareIds(first.task, second.task));
  return searchGraph(sortedNodes);
}

/** Returns `ids` and every id that `linksById` leads to from them. */
export function collectReachableIds(
  ids: readonly string[],
  linksById: ReadonlyMap<string, readonly string[]>,
): Set<string> {
  const reachableIds = new Set(ids);
  // Set.forEach also visits the values that are added during the iteration.
  reachableIds.forEach(id => {
    linksById.get(id)?.forEach(linkedId => reachableIds.add(linkedId));
  });
  return reachableIds;
}

export function mapPredecessorIds(
  tasks: readonly LinkedTask[],
): Map<string, readonly string[]> {
  return new Map(tasks.map(task => [task.id, task.predecessorIds]));
}

/** True when `taskId` would follow itself if it had `predecessorIds`. */
export function wouldCreateCycle(
  tasks: readonly LinkedTask[],
  taskId: string,
  predecessorIds: readonly string[],
): boolean {
  return collectReachableIds(predecessorIds, mapPredecessorIds(tasks)).has(
    taskId,
  );
}
