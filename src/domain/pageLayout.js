/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 };

/** In points. The bottom margin leaves room for the page number. */
export const PAGE_MARGINS = { top: 42, right: 42, bottom: 56, left: 42 };
