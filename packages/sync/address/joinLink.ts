const JOIN_LINK_PATTERN = /^waypick:\/\/join\/?(?:\?([^#]*))?(?:#.*)?$/i;

export const JOIN_CODE_LENGTH = 4;

/** Prefills the join form, which validates both values. */
export type JoinLink = { address?: string; code?: string };

export function formatJoinLink({ address, code }: JoinLink): string {
  const query = new URLSearchParams({ ...(address && { address }), ...(code && { code }) });
  return `waypick://join?${query}`;
}

/** Returns null for any other URL. */
export function parseJoinLink(url: string): JoinLink | null {
  const match = JOIN_LINK_PATTERN.exec(url);
  if (!match) return null;
  const query = new URLSearchParams(match[1] ?? "");
  return { address: query.get("address") ?? "", code: extractJoinCode(query.get("code") ?? "") };
}

/** Returns the first digits of typed or pasted `text`, at most `JOIN_CODE_LENGTH` of them. */
export function extractJoinCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, JOIN_CODE_LENGTH);
}
