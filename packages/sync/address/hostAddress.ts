import { createRefusal, createSuccess, type Result } from "@waypick/domain";
import { DEFAULT_PORT } from "@waypick/socket-server";

import type { HostAddress } from "../helper/helperTypes";

const MAX_ADDRESS_LENGTH = 100;
const MAX_PORT = 65_535;

export type AddressRefusal = "empty" | "invalidHost" | "invalidPort";

/**
 * Reads an IPv4 address as people type it: with spaces, commas for dots, leading zeros, a URL
 * scheme, a trailing slash, and an optional `:port`.
 */
export function parseHostAddress(text: string): Result<HostAddress, AddressRefusal> {
  if (text.length > MAX_ADDRESS_LENGTH) return createRefusal("invalidHost");
  const authority = text
    .normalize("NFKC")
    .replace(/^\s*(https?|wss?)\s*:\s*\/\//i, "")
    .replace(/[\s/]+$/, "");
  if (authority === "") return createRefusal("empty");

  const [hostText = "", ...portTexts] = authority.split(":");
  const octetTexts = hostText.split(/[\s.,]+/).filter((octetText) => octetText !== "");
  if (octetTexts.length !== 4 || !octetTexts.every((octet) => isIntegerInRange(octet, 0, 255))) {
    return createRefusal("invalidHost");
  }

  const portText = portTexts.join(":").trim() || String(DEFAULT_PORT);
  if (!isIntegerInRange(portText, 1, MAX_PORT)) return createRefusal("invalidPort");

  // Number() drops leading zeros, which a URL parser would read as octal.
  return createSuccess({ host: octetTexts.map(Number).join("."), port: Number(portText) });
}

/** Omits the default port. */
export function formatHostAddress({ host, port }: HostAddress): string {
  return port === DEFAULT_PORT ? host : `${host}:${port}`;
}

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}
