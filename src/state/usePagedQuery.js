import { useRef, useState } from "react";
import { useApp } from "./appContext";
import { useDatabaseQuery } from "./useDatabaseQuery";

const NO_ROWS = [];

/**
 * Reads `listRows(db, { ...filter, after, limit })` a page at a time, where `after` is the last row so far.
 * Returns `{ rows, hasMore, loadMore, filter, error, isLoading, reload }`. `filter` is the one that produced `rows`.
 */
export function usePagedQuery(listRows, filter = {}, pageSize = 30) {
  const { db } = useApp();
  const filterKey = JSON.stringify(filter);
  const [extension, setExtension] = useState(null);
  const loadedRange = useRef(null);
  const pendingPage = useRef(null);

  // After a write, all the rows that the user has scrolled through are read again, which keeps the scroll position.
  const { data: firstPage, ...query } = useDatabaseQuery(async () => {
    if (loadedRange.current?.filterKey !== filterKey) loadedRange.current = { filterKey, rowCount: pageSize };
    const limit = loadedRange.current.rowCount;
    const rows = await listRows(db, { ...filter, limit });
    return { rows, hasMore: rows.length === limit, filter };
  }, filterKey);

  const page = extension && extension.firstPage === firstPage ? extension : firstPage;

  async function loadMore() {
    if (!page?.hasMore || pendingPage.current === page) return;
    pendingPage.current = page;
    const range = loadedRange.current;
    try {
      const nextRows = await listRows(db, { ...page.filter, after: page.rows.at(-1), limit: pageSize });
      range.rowCount = page.rows.length + pageSize;
      const rows = [...page.rows, ...nextRows];
      setExtension({ firstPage, rows, hasMore: nextRows.length === pageSize, filter: page.filter });
    } catch {
      // Reloading shows the error if it persists.
      query.reload();
    }
  }

  return { ...query, rows: page?.rows ?? NO_ROWS, hasMore: page?.hasMore ?? false, filter: page?.filter, loadMore };
}
