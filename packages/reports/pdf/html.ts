const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Required for every name, group and course label, and for any sentence that contains one. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

export type TableColumn<TRow> = {
  header: string;
  /** Without it, the column takes a share of the width that the others leave. */
  widthPercent?: number;
  className?: "number" | "number strong" | "center";
  renderCell(row: TRow): string;
};

/** `renderNote` adds a full-width line under each row. */
export function renderTable<TRow>(
  columns: readonly TableColumn<TRow>[],
  rows: readonly TRow[],
  renderNote?: (row: TRow) => string,
): string {
  const headerCells = columns.map(({ header, widthPercent, className = "" }) => {
    const style = widthPercent ? ` style="width:${widthPercent}%"` : "";
    return `<th class="${className}"${style}>${header}</th>`;
  });
  const bodyRows = rows.map((row) => {
    const cells = columns.map(
      ({ className = "", renderCell }) => `<td class="${className}">${renderCell(row)}</td>`,
    );
    if (!renderNote) return `<tr>${cells.join("")}</tr>`;
    const noteCell = `<td class="note" colspan="${columns.length}">${renderNote(row)}</td>`;
    return `<tr class="noted">${cells.join("")}</tr><tr>${noteCell}</tr>`;
  });
  return `<table><thead><tr>${headerCells.join("")}</tr></thead><tbody>${bodyRows.join("")}</tbody></table>`;
}

/** A block that no page break splits. WebKit honours this for a block, but not for a table row. */
export function renderBlock(contentHtml: string): string {
  return `<section class="block">${contentHtml}</section>`;
}

export function renderStat(valueHtml: string, label: string): string {
  return `<div class="stat"><b>${valueHtml}</b> <span>${label}</span></div>`;
}
