export function getNextSortOrder(sortOrders: number[]): number {
  return Math.max(-1, ...sortOrders) + 1;
}

/**
 * Returns the sort order of each ID after `movedId` moves to `targetIndex` of `sortedRecords`.
 * The existing values are redistributed, so records outside the moved range keep theirs and are
 * not written to storage again.
 */
export function computeSortOrdersAfterMove(
  sortedRecords: { id: string; sortOrder: number }[],
  movedId: string,
  targetIndex: number,
): Map<string, number> {
  const movedRecords = sortedRecords.filter(record => record.id === movedId);
  const reorderedRecords = sortedRecords.filter(record => record.id !== movedId);
  reorderedRecords.splice(Math.max(targetIndex, 0), 0, ...movedRecords);

  const sortOrdersById = new Map<string, number>();
  let sortOrder = -1;
  reorderedRecords.forEach((record, index) => {
    // Undo can give two records the same `sortOrder`; `sortOrder + 1` keeps the results distinct.
    sortOrder = Math.max(sortedRecords[index]?.sortOrder ?? 0, sortOrder + 1);
    sortOrdersById.set(record.id, sortOrder);
  });
  return sortOrdersById;
}
