export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) {
    return 'only';
  }
  if (index === 0) {
    return 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
}
