import { useState } from "react";

/** A set of selected item ids, which is kept across searches and pages. */
export function useItemSelection() {
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const areAllSelected = (ids) => ids.length > 0 && ids.every((id) => selectedIds.has(id));

  /** Selects all of `ids`, or clears them if they are all selected already. */
  function toggleIds(ids) {
    const shouldClear = areAllSelected(ids);
    const nextIds = new Set(selectedIds);
    for (const id of ids) {
      if (shouldClear) nextIds.delete(id);
      else nextIds.add(id);
    }
    setSelectedIds(nextIds);
  }

  return { selectedIds, areAllSelected, toggleIds };
}
