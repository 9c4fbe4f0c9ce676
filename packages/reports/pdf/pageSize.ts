/** A4 portrait, in points. */
export const PAGE_SIZE = { widthPt: 595, heightPt: 842, marginPt: 36 } as const;
