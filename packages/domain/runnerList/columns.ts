import { type HeaderKind, matchHeader } from "./headerNames";

export type ColumnRole = "name" | "firstName" | "lastName" | "group";

/** The column index of each role. A column with no role is discarded. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export const HEADERLESS_MAPPING: ColumnMapping = { name: 0, group: 1 };

function findColumn(header: readonly string[], kind: HeaderKind): number | undefined {
  const candidates = header.flatMap((cell, index) => {
    const match = matchHeader(cell);
    return match?.kind === kind ? [{ index, rank: match.rank }] : [];
  });
  return candidates.sort((a, b) => a.rank - b.rank || a.index - b.index)[0]?.index;
}

export function mapColumns(header: readonly string[]): ColumnMapping {
  const group = findColumn(header, "group");
  const name = findColumn(header, "name");
  const firstName = findColumn(header, "firstName");
  const lastName = findColumn(header, "lastName");
  if (firstName !== undefined && (lastName ?? name) !== undefined) {
    return { firstName, lastName: lastName ?? name, group };
  }
  const fullName = findColumn(header, "fullName");
  if (fullName === undefined && lastName !== undefined && name !== undefined) {
    return { firstName: name, lastName, group };
  }
  return { name: fullName ?? name ?? firstName ?? lastName, group };
}

export function getColumnRole(mapping: ColumnMapping, columnIndex: number): ColumnRole | null {
  return (Object.keys(mapping) as ColumnRole[]).find((r) => mapping[r] === columnIndex) ?? null;
}

/** Gives `role` to one column, taking it from any other. A null `role` discards the column. */
export function assignColumnRole(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMapping {
  const others = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(role === null ? others : [...others, [role, columnIndex]]);
}
